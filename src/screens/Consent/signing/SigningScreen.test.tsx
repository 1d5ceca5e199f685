import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { SigningScreen } from './SigningScreen';
import {
  buildConsentDraft,
  buildConsentSignature,
} from '../../../../dev/testing/fixtures/consent';
import { renderWithApp } from '../../../../dev/testing/renderWithApp';
import { sessionEnded } from '../../../store/sessionSlice';
import {
  selectIsSigning,
  signingStarted,
  strokeAdded,
} from '../../../store/signingSlice';

const [STROKE] = buildConsentSignature().strokes;

async function renderSigning({ checkedCount = 2, stroke = STROKE } = {}) {
  const draft = buildConsentDraft();
  const runtime = await renderWithApp(<SigningScreen draft={draft} />);
  await act(() => {
    runtime.store.dispatch(signingStarted(draft));
    runtime.store.dispatch(strokeAdded(stroke));
  });
  for (const checkbox of screen
    .getAllByRole('checkbox')
    .slice(0, checkedCount)) {
    await fireEvent.press(checkbox);
  }
  return runtime;
}

const getButton = (name: string) => screen.getByRole('button', { name });

async function submitExitPin(backend, outcome) {
  backend.setResponse('POST /auth/pin/verify', outcome);
  await fireEvent.press(getButton('Staff only'));
  for (const digit of '135790') {
    await fireEvent.press(getButton(digit));
  }
}

test('Sign is enabled once every check is ticked and the signature is drawn', async () => {
  await renderSigning();

  expect(getButton('Sign')).toBeEnabled();
});

test('Sign stays disabled and names the missing check', async () => {
  await renderSigning({ checkedCount: 1 });

  expect(getButton('Sign')).toBeDisabled();
  expect(screen.getByText('Tick 1 more box to sign')).toBeOnTheScreen();
});

test('Sign stays disabled for a single dot', async () => {
  await renderSigning({
    stroke: [
      [500, 400],
      [504, 403],
    ],
  });

  expect(getButton('Sign')).toBeDisabled();
});

test('Sign is disabled again after the signature is cleared', async () => {
  await renderSigning();

  await fireEvent.press(getButton('Clear'));

  expect(getButton('Sign')).toBeDisabled();
});

test('a failure to build the PDF keeps the ticks and strokes for another attempt', async () => {
  const { services } = await renderSigning();
  services.device.documents.readPdfFont.mockRejectedValue(new Error('EIO'));

  await fireEvent.press(getButton('Sign'));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(getButton('Sign')).toBeEnabled();
});

test('signing mode cannot be left while the PDF is being saved', async () => {
  const { services } = await renderSigning();
  services.device.documents.readPdfFont.mockReturnValue(new Promise(() => {}));

  await fireEvent.press(getButton('Sign'));

  expect(getButton('Staff only')).toBeDisabled();
});

test('the back button does nothing', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  addEventListener.mockClear();
  const { store } = await renderSigning();

  // Android closes the app unless a listener returns true.
  const isConsumed = addEventListener.mock.calls.some(([, listener]) =>
    listener(),
  );

  expect(isConsumed).toBe(true);
  expect(selectIsSigning(store.getState())).toBe(true);
});

test('a wrong PIN keeps the ticks and strokes', async () => {
  const { backend, store } = await renderSigning();
  const stateBefore = store.getState().signing;

  await submitExitPin(backend, {
    is_correct: false,
    remaining_attempt_count: 4,
  });

  expect(await screen.findByText(/Wrong PIN/)).toBeOnTheScreen();
  expect(store.getState().signing).toBe(stateBefore);
});

test('after the last wrong PIN the password ends signing mode', async () => {
  const { backend, store, user } = await renderSigning();
  backend.setResponder('POST /auth/password/verify', () => ({ status: 204 }));
  await submitExitPin(backend, {
    is_correct: false,
    remaining_attempt_count: 0,
  });

  await user.type(await screen.findByLabelText('Password'), 'secret');
  await user.press(getButton('Continue'));

  expect(selectIsSigning(store.getState())).toBe(false);
});

test('the end of the witness’s session discards the draft', async () => {
  const { store, profile } = await renderSigning();

  await act(() =>
    store.dispatch(
      sessionEnded({ staffId: profile.staff_id, reason: 'revoked' }),
    ),
  );

  expect(store.getState().signing).toMatchObject({ draft: null, strokes: [] });
});
