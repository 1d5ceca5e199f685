import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteEventDialog } from './DeleteEventDialog';
import { EventFields } from './EventFields';
import {
  buildEventBody,
  buildNewEventValues,
  type EventValues,
  formatEventFields,
  normalizeEventValues,
  toEventValues,
  validateEvent,
} from './eventValues';
import { Button } from '../../components/Button';
import { EditorSheet } from '../../components/EditorSheet';
import {
  type ScheduleEvent,
  type ScheduleEventKind,
  useCreateScheduleEventMutation,
  useLazyGetScheduleEventQuery,
  useUpdateScheduleEventMutation,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import { useClinicTimezone, useIsOffline } from '../../store/hooks';
import type { IsoDate } from '../../utils/dates';

interface EventEditorProps {
  /** Undefined for a new event, which starts with `initialKind` and `initialDate`. */
  event: ScheduleEvent | undefined;
  initialKind: ScheduleEventKind;
  initialDate: IsoDate;
  /** The action shows progress until the promise settles. */
  onSaved(event: ScheduleEvent): Promise<void>;
  onClose(): void;
}

/** Creates, edits and deletes events of every kind. */
export function EventEditor({
  event,
  initialKind,
  initialDate,
  onSaved,
  onClose,
}: EventEditorProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const [isDeleting, setIsDeleting] = useState(false);
  const [createEvent] = useCreateScheduleEventMutation();
  const [updateEvent] = useUpdateScheduleEventMutation();
  const [fetchEvent] = useLazyGetScheduleEventQuery();

  const { saveRecord, reloadRecord, error } = useSaveRecord<
    ScheduleEvent,
    EventValues
  >({
    record: event,
    toFormValues: record => toEventValues(record, timezone),
    createRecord: (id, values) =>
      createEvent({
        newScheduleEvent: { id, ...buildEventBody(values, timezone) },
      }).unwrap(),
    updateRecord: (id, updatedAt, values) =>
      updateEvent({
        id,
        'If-Unmodified-Since': updatedAt,
        scheduleEventDetails: buildEventBody(values, timezone, event),
      }).unwrap(),
    fetchRecord: id => fetchEvent({ id }).unwrap(),
  });

  const form = useFormik<EventValues>({
    initialValues: event
      ? toEventValues(event, timezone)
      : buildNewEventValues(initialKind, initialDate),
    validate: values => validateEvent(values, timezone, event),
    async onSubmit(values) {
      const saved = await saveRecord(normalizeEventValues(values));
      if (saved) {
        await onSaved(saved);
      }
    },
  });

  return (
    <>
      <EditorSheet
        title={t(event ? 'schedule.editEvent' : 'schedule.newEvent')}
        form={form}
        formatFields={formatEventFields}
        error={error}
        onReload={() => reloadRecord(form)}
        onClose={onClose}
      >
        <EventFields form={form} />
        {event && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('schedule.delete.action')}
            disabled={isOffline}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </EditorSheet>
      {event && isDeleting && (
        <DeleteEventDialog
          event={event}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
