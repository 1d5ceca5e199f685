import { act, fireEvent, screen } from '@testing-library/react-native';

import { CustomersScreen } from './CustomersScreen';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildCustomer } from '../../../dev/testing/fixtures/customers';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { recordChartOpened } from '../../store/recentCustomersSlice';

test('a search that times out offers a retry', async () => {
  const backend = new FakeBackend();
  backend.setResponder('GET /customers', () => 'timeout');

  await renderWithApp(<CustomersScreen />, { backend });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('a search without matches starts a new customer with that name', async () => {
  const backend = new FakeBackend();
  backend.setResponse('GET /customers', { customers: [], has_more: false });
  const { user } = await renderWithApp(<CustomersScreen />, { backend });

  await user.type(screen.getByLabelText('Name, phone or chart number'), 'Tess');
  await screen.findByText(/^Nobody matches “Tess”/);
  await user.press(screen.getByRole('button', { name: 'New customer' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tess');
});

test('the recent list shows a name that changed after the chart was opened', async () => {
  const backend = new FakeBackend();
  backend.setResponse('GET /customer-summaries', [
    buildCustomer({ name: 'Mira Lane' }),
  ]);
  const { store } = await renderWithApp(<CustomersScreen />, { backend });

  await act(() => store.dispatch(recordChartOpened(buildCustomer())));

  expect(await screen.findByText('Mira Lane')).toBeOnTheScreen();
});

test.each(['holt mira', '555-0123', '#10482', 'holt 0123'])(
  'offline, "%s" finds a recently opened chart',
  async query => {
    const backend = new FakeBackend();
    backend.setResponder('GET /customers', () => 'offline');
    backend.setResponder('GET /customer-summaries', () => 'offline');
    const { store } = await renderWithApp(<CustomersScreen />, { backend });
    await screen.findByText('You’re offline');
    await act(() => {
      store.dispatch(
        recordChartOpened(
          buildCustomer({
            name: 'Mira Holt',
            chart_no: '10482',
            phone: '(201) 555-0123',
          }),
        ),
      );
      store.dispatch(
        recordChartOpened(
          buildCustomer({
            id: '00000000-0000-4000-8000-0000000000b3',
            name: 'Owen Price',
            phone: '',
            chart_no: '20001',
          }),
        ),
      );
    });

    await fireEvent.changeText(
      screen.getByLabelText('Name, phone or chart number'),
      query,
    );

    await screen.findByText('Among recently opened charts');
    expect(screen.getAllByRole('button', { name: /, #/ })).toEqual([
      screen.getByRole('button', { name: /^Mira Holt/ }),
    ]);
  },
);
