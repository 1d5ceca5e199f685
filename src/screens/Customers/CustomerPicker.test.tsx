import { screen } from '@testing-library/react-native';

import { CustomerPicker } from './CustomerPicker';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildCustomer } from '../../../dev/testing/fixtures/customers';
import { renderWithApp } from '../../../dev/testing/renderWithApp';

test.each([
  ['All customers', [buildCustomer()]],
  ['No customers', []],
])(
  'without canCreate, "%s" offers no new customer',
  async (heading, customers) => {
    const backend = new FakeBackend();
    backend.setResponse('GET /customers', { customers, has_more: false });

    await renderWithApp(
      <CustomerPicker canCreate={false} onSelect={jest.fn()} />,
      { backend },
    );

    await screen.findByText(heading);
    expect(screen.queryByRole('button', { name: 'New customer' })).toBeNull();
  },
);
