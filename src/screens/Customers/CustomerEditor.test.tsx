import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CustomerEditor } from './CustomerEditor';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildCustomer } from '../../../dev/testing/fixtures/customers';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import type { Customer } from '../../services/api';

const customer = buildCustomer();
const GET_ROUTE = `GET /customers/${customer.id}`;
const PUT_ROUTE = `PUT /customers/${customer.id}`;

async function renderEditor(
  props: { customer?: Customer; searchText?: string },
  duplicates: Customer[] = [],
) {
  const backend = new FakeBackend();
  backend.setResponse('POST /customer-duplicates', duplicates);
  backend.setResponse('POST /customers', customer);
  backend.setResponse(PUT_ROUTE, customer);
  const onSaved = jest.fn();
  const { user } = await renderWithApp(
    <CustomerEditor {...props} onSaved={onSaved} onClose={jest.fn()} />,
    { backend },
  );
  return {
    backend,
    onSaved,
    user,
    pressButton: async (name: string) =>
      user.press(await screen.findByRole('button', { name })),
    waitForSave: () => waitFor(() => expect(onSaved).toHaveBeenCalled()),
  };
}

function fillField(label: string | RegExp, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

test('changing the phone sends the birth date unchanged', async () => {
  const { backend, pressButton, waitForSave } = await renderEditor({
    customer,
  });

  await fillField('Phone', '555-0101');
  await pressButton('Save');

  await waitForSave();
  expect(backend.getRequests(PUT_ROUTE)[0].body).toMatchObject({
    phone: '555-0101',
    birth_date: '1990-01-01',
  });
});

test('reloading after a stale save shows the new values and keeps edits to other fields', async () => {
  const { backend, pressButton, waitForSave } = await renderEditor({
    customer,
  });
  const latest = {
    ...customer,
    phone: '555-0199',
    updated_at: '2027-01-12T15:00:00.5Z',
  };
  backend.setError(PUT_ROUTE, 409, 'stale');
  backend.setResponse(GET_ROUTE, latest);
  await fillField('Memo', 'Prefers mornings');
  await pressButton('Save');

  await pressButton('Reload');
  expect(await screen.findByDisplayValue('555-0199')).toBeOnTheScreen();
  backend.setResponse(PUT_ROUTE, latest);
  await pressButton('Save');

  await waitForSave();
  const { body, headers } = backend.getRequests(PUT_ROUTE)[1];
  expect(body).toMatchObject({ phone: '555-0199', memo: 'Prefers mornings' });
  expect(headers['If-Unmodified-Since']).toBe(latest.updated_at);
});

test('reloading shows an alert that saving would replace', async () => {
  const { backend, pressButton } = await renderEditor({
    customer: { ...customer, alerts: ['Latex'] },
  });
  backend.setError(PUT_ROUTE, 409, 'stale');
  backend.setResponse(GET_ROUTE, {
    ...customer,
    alerts: ['Latex', 'Warfarin'],
  });
  await fillField('Alert 1', 'Allergy: latex');
  await pressButton('Save');

  await pressButton('Reload');

  expect(
    await screen.findByText(/Allergies and other risks: Latex; Warfarin/),
  ).toBeOnTheScreen();
});

test('an update that timed out but was stored counts as saved', async () => {
  const { backend, pressButton, waitForSave } = await renderEditor({
    customer,
  });
  backend.setResponder(PUT_ROUTE, () => 'timeout');
  backend.setResponse(GET_ROUTE, { ...customer, birth_date: '1988-04-02' });

  await fillField(/^Birth date/, '2.4.1988');
  await pressButton('Save');

  await waitForSave();
});

test('an edit that matches another customer asks before saving', async () => {
  const other = buildCustomer({ id: '00000000-0000-4000-8000-0000000000b3' });
  const { backend, pressButton } = await renderEditor({ customer }, [other]);

  await fillField('Phone', '555-0101');
  await pressButton('Save');

  expect(
    await screen.findByText('This customer may already have a chart'),
  ).toBeOnTheScreen();
  expect(backend.getRequests(PUT_ROUTE)).toEqual([]);
});

test('"Create anyway" creates the customer despite a duplicate', async () => {
  const { backend, pressButton, waitForSave } = await renderEditor(
    { searchText: 'Mira Holt' },
    [customer],
  );

  await pressButton('Create customer');
  await pressButton('Create anyway');

  await waitForSave();
  expect(backend.getRequests('POST /customers')).toHaveLength(1);
});

test('a blank alert is not saved as "None known"', async () => {
  const { pressButton, user } = await renderEditor({ customer });

  await user.press(screen.getByRole('radio', { name: 'Has alerts' }));
  await pressButton('Save');

  expect(
    await screen.findByText('Describe the alert, or choose None known.'),
  ).toBeOnTheScreen();
});

test('alerts return after a mistaken tap on "None known"', async () => {
  const { user } = await renderEditor({
    customer: { ...customer, alerts: ['Allergy: latex'] },
  });

  await user.press(screen.getByRole('radio', { name: 'None known' }));
  await user.press(screen.getByRole('radio', { name: 'Has alerts' }));

  expect(screen.getByDisplayValue('Allergy: latex')).toBeOnTheScreen();
});
