import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StartConsentSheet } from './StartConsentSheet';
import { FakeBackend } from '../../../../dev/testing/FakeBackend';
import { buildAdminProfile } from '../../../../dev/testing/fixtures/admin';
import {
  buildConsentDraft,
  buildConsentSnapshot,
  buildConsentTemplate,
} from '../../../../dev/testing/fixtures/consent';
import { buildCustomer } from '../../../../dev/testing/fixtures/customers';
import { buildProfile } from '../../../../dev/testing/fixtures/session';
import { renderWithApp } from '../../../../dev/testing/renderWithApp';
import { selectIsSigning } from '../../../store/signingSlice';

const PEEL_TEMPLATE = buildConsentTemplate({
  id: '00000000-0000-4000-8000-0000000000e2',
  title: 'Peel consent',
});

async function renderSheet({
  templates = [buildConsentTemplate(), PEEL_TEMPLATE],
  snapshot = buildConsentSnapshot(),
  profile = buildProfile(),
} = {}) {
  const customer = buildCustomer();
  const backend = new FakeBackend();
  backend.setResponse(`GET /customers/${customer.id}`, customer);
  backend.setResponse('GET /consent-templates', templates);
  backend.setResponse('POST /consents', buildConsentDraft(snapshot));
  return renderWithApp(
    <StartConsentSheet
      customerId={customer.id}
      procedureName="Laser toning"
      onClose={jest.fn()}
    />,
    { backend, profile },
  );
}

async function pressControl(role: string, name: string) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test('choosing a form enters signing mode', async () => {
  const { store } = await renderSheet();

  await pressControl('radio', 'Laser treatment consent');
  await pressControl('button', 'Start signing');

  await waitFor(() => expect(selectIsSigning(store.getState())).toBe(true));
});

test('a form must be chosen', async () => {
  await renderSheet();

  await pressControl('button', 'Start signing');

  expect(await screen.findByText('Choose a form.')).toBeOnTheScreen();
});

test('the only form is already chosen', async () => {
  await renderSheet({ templates: [PEEL_TEMPLATE] });

  expect(
    await screen.findByRole('radio', { name: 'Peel consent', checked: true }),
  ).toBeOnTheScreen();
});

test('a deactivated template is not offered', async () => {
  await renderSheet({ templates: [buildConsentTemplate({ active: false })] });

  expect(await screen.findByText('No consent templates yet')).toBeOnTheScreen();
});

test('an administrator can write the first template from the sheet', async () => {
  await renderSheet({ templates: [], profile: buildAdminProfile() });

  await pressControl('button', 'New template');

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

test('a form with an unprintable character does not enter signing mode', async () => {
  const { store } = await renderSheet({
    snapshot: buildConsentSnapshot({ title: 'Risks 😀' }),
  });

  await pressControl('radio', 'Laser treatment consent');
  await pressControl('button', 'Start signing');

  expect(await screen.findByText(/can’t print: 😀/)).toBeOnTheScreen();
  expect(selectIsSigning(store.getState())).toBe(false);
});
