import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EventCard } from '../../components/EventCard';
import { SaveNotice } from '../../components/SaveNotice';
import {
  type ScheduleEvent,
  toApiError,
  useDeleteScheduleEventMutation,
  useLazyGetScheduleEventQuery,
} from '../../services/api';
import {
  useAppDispatch,
  useClinicTimezone,
  useIsOffline,
} from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { toClinicDate } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';

interface DeleteEventDialogProps {
  event: ScheduleEvent;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteEventDialog({
  event,
  onDeleted,
  onClose,
}: DeleteEventDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  // Only the version that the user sees may be deleted.
  const [shownEvent, setShownEvent] = useState(event);
  const [deleteEvent, { error, isLoading, reset }] =
    useDeleteScheduleEventMutation();
  const [fetchEvent] = useLazyGetScheduleEventQuery();

  async function confirmDeletion() {
    const result = await deleteEvent({
      id: event.id,
      'If-Unmodified-Since': shownEvent.updated_at,
    });
    // not_found follows an attempt whose response was lost, or someone else's deletion.
    if (!result.error || toApiError(result.error).code === 'not_found') {
      dispatch(
        showToast({
          message: t('schedule.delete.done', { title: shownEvent.title }),
        }),
      );
      onDeleted();
    }
  }

  async function reloadEvent() {
    const { data } = await fetchEvent({ id: event.id });
    setShownEvent(data ?? shownEvent);
    reset();
  }

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('schedule.delete.title')}
      message={formatIsoDate(
        toClinicDate(shownEvent.start_at, timezone),
        'long',
      )}
      confirmLabel={t('common.delete')}
      cancelLabel={t('schedule.delete.keep')}
      isDestructive
      disabled={isOffline}
      loading={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <EventCard event={shownEvent} />
      <SaveNotice
        error={error}
        onRetry={confirmDeletion}
        onReload={reloadEvent}
      />
    </ConfirmDialog>
  );
}
