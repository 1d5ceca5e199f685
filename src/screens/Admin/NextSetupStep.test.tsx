import { screen, waitFor } from '@testing-library/react-native';

import { NextSetupStep } from './NextSetupStep';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import {
  buildAdminProfile,
  buildAdminSummary,
} from '../../../dev/testing/fixtures/admin';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { api } from '../../services/api';

async function renderBelowRooms(overrides) {
  const backend = new FakeBackend();
  backend.setResponse('GET /admin-summary', {
    ...buildAdminSummary(),
    has_rooms: true,
    has_opening_hours: true,
    has_consent_template: true,
    ...overrides,
  });
  const onOpenSection = jest.fn();
  const { store, user } = await renderWithApp(
    <NextSetupStep sectionName="rooms" onOpenSection={onOpenSection} />,
    { backend, profile: buildAdminProfile() },
  );
  const selectSummary = api.endpoints.getAdminSummary.select();
  await waitFor(() =>
    expect(selectSummary(store.getState()).isSuccess).toBe(true),
  );
  return { user, onOpenSection };
}

test('a completed step leads to the first one that remains', async () => {
  const { user, onOpenSection } = await renderBelowRooms({
    has_consent_template: false,
  });

  await user.press(await screen.findByRole('button', { name: /^Next/ }));

  expect(onOpenSection).toHaveBeenCalledWith('consentTemplates');
});

test.each([
  ['the current step is incomplete', { has_rooms: false }],
  ['every step was complete from the start', {}],
])('there is no button while %s', async (_condition, overrides) => {
  await renderBelowRooms(overrides);

  expect(screen.queryByRole('button')).toBeNull();
});
