import { fireEvent, screen } from '@testing-library/react-native';

import { ProcedureEditor } from './ProcedureEditor';
import { FakeBackend } from '../../../../dev/testing/FakeBackend';
import {
  buildProcedureRecord,
  CLINICIAN,
  setChartResponses,
} from '../../../../dev/testing/fixtures/chart';
import { buildCustomer } from '../../../../dev/testing/fixtures/customers';
import { renderWithApp } from '../../../../dev/testing/renderWithApp';
import type { ProcedureRecord } from '../../../services/api';

const customer = buildCustomer();
const record = buildProcedureRecord();
const material = record.materials[0]!;
const RECORD_PATH = `/procedures/${record.id}`;

/** Opens `record`, to which the server has since applied `storedChanges`. */
async function renderEditor(storedChanges: Partial<ProcedureRecord>) {
  const backend = new FakeBackend();
  setChartResponses(backend, customer);
  backend.setError(`PUT ${RECORD_PATH}`, 409, 'stale');
  backend.setResponse(`GET ${RECORD_PATH}`, { ...record, ...storedChanges });
  await renderWithApp(
    <ProcedureEditor customer={customer} record={record} onClose={jest.fn()} />,
    { backend, profile: CLINICIAN },
  );
  return backend;
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function saveField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save procedure');
}

test('reloading shows the material that saving would replace', async () => {
  await renderEditor({ materials: [{ ...material, lot: 'B22' }] });
  await saveField('Lot', 'A18');

  await pressButton('Reload');

  expect(
    await screen.findByText(/Materials: Filler · 1 mL · Lot B22/),
  ).toBeOnTheScreen();
});

test('reloading reports no conflict for a field that only the other writer changed', async () => {
  await renderEditor({ detail: 'Left cheek' });
  await saveField('Lot', 'A18');

  await pressButton('Reload');

  await screen.findByDisplayValue('Left cheek');
  expect(screen.queryByText(/^Saving will replace/)).toBeNull();
});

test('an update that timed out but was stored counts as saved, however its quantity was typed', async () => {
  const backend = await renderEditor({
    materials: [{ ...material, quantity: 0.5 }],
  });
  backend.setResponder(`PUT ${RECORD_PATH}`, () => 'timeout');

  await saveField('Quantity', '0,50');

  expect(await screen.findByText('Procedure saved')).toBeOnTheScreen();
});
