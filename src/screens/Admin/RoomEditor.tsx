import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { requireRecord } from './requireRecord';
import { EditorSheet } from '../../components/EditorSheet';
import { Field } from '../../components/Field';
import { bindTextField } from '../../components/formFields';
import { Pill, PillRow } from '../../components/Pill';
import { TextField } from '../../components/TextField';
import {
  type Room,
  schemas,
  useCreateRoomMutation,
  useLazyListRoomsQuery,
  useUpdateRoomMutation,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { validateWithSchema } from '../../utils/validation';

type RoomValues = Pick<Room, 'name' | 'kind' | 'archived'>;

const NEW_ROOM: RoomValues = { name: '', kind: 'treatment', archived: false };

function toFormValues({ name, kind, archived }: RoomValues): RoomValues {
  return { name, kind, archived };
}

export function RoomEditor({
  room,
  onClose,
}: {
  room: Room | undefined;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createRoom] = useCreateRoomMutation();
  const [updateRoom] = useUpdateRoomMutation();
  const [fetchRooms] = useLazyListRoomsQuery();
  const { saveRecord, reloadRecord, error } = useSaveRecord<Room, RoomValues>({
    record: room,
    toFormValues,
    createRecord: (id, { name, kind }) =>
      createRoom({ body: { id, name, kind } }).unwrap(),
    updateRecord: (id, updatedAt, body) =>
      updateRoom({ id, 'If-Unmodified-Since': updatedAt, body }).unwrap(),
    fetchRecord: async id => requireRecord(await fetchRooms().unwrap(), id),
  });
  const form = useFormik({
    initialValues: toFormValues(room ?? NEW_ROOM),
    validate: values => validateWithSchema(schemas.UpdateRoomBody, values),
    async onSubmit(values) {
      if (await saveRecord(values)) {
        dispatch(
          showToast({
            message: t('admin.saved', { name: values.name.trim() }),
          }),
        );
        onClose();
      }
    },
  });

  return (
    <EditorSheet
      title={t(room ? 'admin.rooms.editTitle' : 'admin.rooms.newTitle')}
      form={form}
      error={error}
      onReload={() => reloadRecord(form)}
      onClose={onClose}
    >
      <TextField
        {...bindTextField(form, 'name')}
        label={t('admin.name')}
        placeholder={t('admin.rooms.namePlaceholder')}
      />
      <Field label={t('admin.rooms.kind')}>
        <PillRow>
          {schemas.UpdateRoomBody.shape.kind.options.map(kind => (
            <Pill
              key={kind}
              label={t(`admin.rooms.kinds.${kind}`)}
              selected={kind === form.values.kind}
              onPress={() => form.setFieldValue('kind', kind)}
            />
          ))}
        </PillRow>
      </Field>
      {room && (
        <Field
          label={t('admin.rooms.status')}
          hint={t('admin.rooms.archivedHint')}
        >
          <PillRow>
            <Pill
              label={t('admin.rooms.inUse')}
              selected={!form.values.archived}
              onPress={() => form.setFieldValue('archived', false)}
            />
            <Pill
              label={t('admin.rooms.archived')}
              selected={form.values.archived}
              onPress={() => form.setFieldValue('archived', true)}
            />
          </PillRow>
        </Field>
      )}
    </EditorSheet>
  );
}
