import { screen } from '@testing-library/react-native';

import { SummaryCard } from './SummaryCard';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildCustomer } from '../../../dev/testing/fixtures/customers';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import type { ChartSummary } from '../../services/api';

async function renderVisit(date: string) {
  const { id } = buildCustomer();
  const backend = new FakeBackend();
  backend.setResponse<ChartSummary>(`GET /customers/${id}/chart`, {
    visit: {
      id: '00000000-0000-4000-8000-0000000000f1',
      date,
      status: 'waiting',
      room_name: 'Lounge',
      procedure_type: 'Dermal filler',
      checked_in_at: null,
    },
    next_appointment: null,
    last_procedure: null,
    last_consent: null,
  });
  await renderWithApp(<SummaryCard customerId={id} />, { backend });
  await screen.findByText('Nothing booked');
}

test('it shows the procedure of today’s visit', async () => {
  await renderVisit('2027-01-12');

  expect(screen.getByText('Dermal filler')).toBeOnTheScreen();
});

test('it omits the visit of a summary that was cached yesterday', async () => {
  await renderVisit('2027-01-11');

  expect(screen.queryByText('Dermal filler')).toBeNull();
});
