import { screen } from '@testing-library/react-native';

import { PhotoFilters } from './PhotoFilters';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { PHOTO_CUSTOMER } from '../../../dev/testing/fixtures/photos';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import type { PhotoFilterOptions } from '../../services/api';

async function renderFilters() {
  const backend = new FakeBackend();
  backend.setResponse<PhotoFilterOptions>(
    `GET /customers/${PHOTO_CUSTOMER.id}/photo-filters`,
    { photo_count: 1, dates: ['2027-01-12'], body_areas: ['Neck'] },
  );
  const onChange = jest.fn();
  const { user } = await renderWithApp(
    <PhotoFilters
      customerId={PHOTO_CUSTOMER.id}
      filter={{ kind: 'progress', bodyArea: 'Neck' }}
      onChange={onChange}
    />,
    { backend },
  );
  return { onChange, user };
}

test('a filter that is set shows as checked', async () => {
  await renderFilters();

  expect(await screen.findByRole('checkbox', { name: /Neck/ })).toBeChecked();
});

test('pressing a set filter clears only that filter', async () => {
  const { onChange, user } = await renderFilters();

  await user.press(await screen.findByRole('checkbox', { name: /Neck/ }));

  expect(onChange).toHaveBeenCalledWith({ kind: 'progress' });
});
