import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { requireRecord } from './requireRecord';
import { EditorSheet } from '../../components/EditorSheet';
import { bindTextField } from '../../components/formFields';
import { TextField } from '../../components/TextField';
import {
  type Device,
  schemas,
  useLazyListDevicesQuery,
  useRenameDeviceMutation,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import { validateWithSchema } from '../../utils/validation';

function toFormValues({ label }: Device) {
  return { label };
}

export function DeviceNameEditor({
  device,
  onClose,
}: {
  device: Device;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [renameDevice] = useRenameDeviceMutation();
  const [fetchDevices] = useLazyListDevicesQuery();
  const { saveRecord, reloadRecord, error } = useSaveRecord({
    record: device,
    toFormValues,
    updateRecord: (id, updatedAt, body) =>
      renameDevice({ id, 'If-Unmodified-Since': updatedAt, body }).unwrap(),
    fetchRecord: async id => requireRecord(await fetchDevices().unwrap(), id),
  });
  const form = useFormik({
    initialValues: toFormValues(device),
    validate: values => validateWithSchema(schemas.RenameDeviceBody, values),
    async onSubmit(values) {
      if (await saveRecord(values)) {
        onClose();
      }
    },
  });
  return (
    <EditorSheet
      title={t('admin.devices.renameTitle')}
      form={form}
      error={error}
      onReload={() => reloadRecord(form)}
      onClose={onClose}
    >
      <TextField
        {...bindTextField(form, 'label')}
        label={t('access.gate.label')}
        hint={t('admin.devices.nameHint')}
      />
    </EditorSheet>
  );
}
