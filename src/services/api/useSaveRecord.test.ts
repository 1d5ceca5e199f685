import { act, renderHook } from '@testing-library/react-native';
import { useFormik } from 'formik';

import { useSaveRecord } from './useSaveRecord';

const OPENED = { id: 'a', updated_at: 'v1', name: 'Mira', phone: '555-0123' };
const EDITED_VALUES = { name: 'Mira Lane', phone: '555-0123' };

const toFormValues = ({ name, phone }) => ({ name, phone });

async function renderForm(record, operations) {
  const { result, rerender } = await renderHook(
    props => ({
      ...useSaveRecord({ ...props, toFormValues, ...operations }),
      form: useFormik({ initialValues: toFormValues(OPENED), onSubmit() {} }),
    }),
    { initialProps: { record } },
  );
  const saveValues = values => act(() => result.current.saveRecord(values));
  return { result, rerender, saveValues };
}

test('a retried create sends the same ID', async () => {
  const createRecord = jest.fn().mockRejectedValue({ code: 'timeout' });
  const { saveValues } = await renderForm(undefined, { createRecord });

  await saveValues(EDITED_VALUES);
  await saveValues(EDITED_VALUES);

  const [[firstId], [secondId]] = createRecord.mock.calls;
  expect(secondId).toBe(firstId);
});

test('the save after already_exists updates the stored row', async () => {
  const updateRecord = jest.fn().mockResolvedValue(OPENED);
  const { saveValues } = await renderForm(undefined, {
    createRecord: () => Promise.reject({ code: 'already_exists' }),
    fetchRecord: async () => OPENED,
    updateRecord,
  });

  await saveValues(EDITED_VALUES);
  await saveValues(EDITED_VALUES);

  expect(updateRecord.mock.calls).toEqual([
    [expect.any(String), 'v1', EDITED_VALUES],
  ]);
});

test('an update sends the updated_at that the form opened with', async () => {
  const updateRecord = jest.fn().mockResolvedValue(OPENED);
  const { rerender, saveValues } = await renderForm(OPENED, { updateRecord });
  await rerender({ record: { ...OPENED, updated_at: 'v2' } });

  await saveValues(EDITED_VALUES);

  expect(updateRecord).toHaveBeenCalledWith('a', 'v1', EDITED_VALUES);
});

test('an update that times out succeeds if the server stored it', async () => {
  const stored = { ...OPENED, ...EDITED_VALUES, updated_at: 'v2' };
  const { saveValues } = await renderForm(OPENED, {
    updateRecord: () => Promise.reject({ code: 'timeout' }),
    fetchRecord: async () => stored,
  });

  expect(await saveValues(EDITED_VALUES)).toBe(stored);
});

test('an update that times out fails if the server did not store it', async () => {
  const { result, saveValues } = await renderForm(OPENED, {
    updateRecord: () => Promise.reject({ code: 'timeout' }),
    fetchRecord: async () => OPENED,
  });

  await saveValues(EDITED_VALUES);

  expect(result.current.error).toEqual({ code: 'timeout' });
});

test('a retry is not stale against the form’s own unconfirmed update', async () => {
  const stored = { ...OPENED, ...EDITED_VALUES, updated_at: 'v2' };
  const { saveValues } = await renderForm(OPENED, {
    updateRecord: jest
      .fn()
      .mockRejectedValueOnce({ code: 'offline' })
      .mockRejectedValue({ code: 'stale' }),
    fetchRecord: jest
      .fn()
      .mockRejectedValueOnce({ code: 'offline' })
      .mockResolvedValue(stored),
  });
  await saveValues(EDITED_VALUES);

  expect(await saveValues(EDITED_VALUES)).toBe(stored);
});

test('a reload keeps edited fields and refreshes the others', async () => {
  const { result } = await renderForm(OPENED, {
    fetchRecord: async () => ({ ...OPENED, phone: '555-0199' }),
  });
  await act(() => result.current.form.setFieldValue('name', 'Mira Lane'));

  await act(() => result.current.reloadRecord(result.current.form));

  expect(result.current.form.values).toEqual({
    name: 'Mira Lane',
    phone: '555-0199',
  });
});
