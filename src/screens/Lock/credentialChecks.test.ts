import { millisecondsInHour } from 'date-fns/constants';

import { checkPin, savePin } from './credentialChecks';
import { buildProfile } from '../../../dev/testing/fixtures/session';
import { createTestRuntime } from '../../../dev/testing/renderWithApp';
import { loadRuntime, type Runtime } from '../../App';

const PIN = '246810';
const WRONG_PIN = '135790';
const VERIFY_ROUTE = 'POST /auth/pin/verify';
const staffId = buildProfile().staff_id;

/** The server has accepted PIN once, and is now unreachable. */
async function createOfflineRuntime() {
  const runtime = await createTestRuntime();
  runtime.backend.setResponse(VERIFY_ROUTE, {
    is_correct: true,
    remaining_attempt_count: 5,
  });
  await runtime.store.dispatch(checkPin(staffId, PIN, false));
  runtime.backend.setResponder(VERIFY_ROUTE, () => 'offline');
  return runtime;
}

async function submitWrongPins(
  { store }: Runtime,
  attemptCount: number,
  keepsSession = false,
) {
  for (let index = 0; index < attemptCount; index += 1) {
    await store.dispatch(checkPin(staffId, WRONG_PIN, keepsSession));
  }
}

test.each([
  [PIN, true],
  [WRONG_PIN, false],
])('offline, the verifier checks %s', async (pin, isCorrect) => {
  const { store } = await createOfflineRuntime();

  expect(await store.dispatch(checkPin(staffId, pin, false))).toMatchObject({
    isCorrect,
  });
});

test('online, the server overrules the verifier', async () => {
  const { store, backend } = await createOfflineRuntime();
  backend.setResponse(VERIFY_ROUTE, {
    is_correct: false,
    remaining_attempt_count: 4,
  });

  expect(await store.dispatch(checkPin(staffId, PIN, false))).toEqual({
    isCorrect: false,
    remainingAttemptCount: 4,
  });
});

test('the verifier expires 12 hours after the last contact, despite offline unlocks', async () => {
  const { store } = await createOfflineRuntime();
  jest.setSystemTime(Date.now() + 11 * millisecondsInHour);
  await store.dispatch(checkPin(staffId, PIN, false));

  jest.setSystemTime(Date.now() + millisecondsInHour);

  await expect(store.dispatch(checkPin(staffId, PIN, false))).rejects.toEqual({
    code: 'offline_unlock_unavailable',
  });
});

test('setting the clock back does not restore an expired verifier', async () => {
  const { services } = await createOfflineRuntime();
  const contactTime = Date.now();
  jest.setSystemTime(contactTime + 12 * millisecondsInHour);
  await loadRuntime(services.device);

  jest.setSystemTime(contactTime);
  const { store } = await loadRuntime(services.device);

  await expect(store.dispatch(checkPin(staffId, PIN, false))).rejects.toEqual({
    code: 'offline_unlock_unavailable',
  });
});

test('an unreadable PIN record leaves the check to the server', async () => {
  const { store, backend, services } = await createTestRuntime();
  await services.device.keychain.setItem(`pin.${staffId}`, 'corrupt');
  backend.setResponse(VERIFY_ROUTE, {
    is_correct: true,
    remaining_attempt_count: 5,
  });

  const outcome = await store.dispatch(checkPin(staffId, PIN, false));

  expect(outcome.isCorrect).toBe(true);
});

test('five wrong PINs offline, across a restart, end the session', async () => {
  const runtime = await createOfflineRuntime();
  await submitWrongPins(runtime, 3);
  const restartedRuntime = await loadRuntime(runtime.services.device);

  await submitWrongPins(restartedRuntime, 2);

  expect(restartedRuntime.store.getState().session.profilesByStaffId).toEqual(
    {},
  );
  expect(
    await restartedRuntime.services.tokenStore.getTokens(staffId),
  ).toBeNull();
});

test('a kept session refuses the correct PIN after five wrong ones', async () => {
  const runtime = await createOfflineRuntime();
  await submitWrongPins(runtime, 5, true);

  const outcome = await runtime.store.dispatch(checkPin(staffId, PIN, true));

  expect(outcome.isCorrect).toBe(false);
  expect(runtime.store.getState().session.activeStaffId).toBe(staffId);
});

test('set-up completes when an earlier, unanswered request stored the PIN', async () => {
  const { store, backend } = await createTestRuntime({
    profile: buildProfile({ has_pin: false }),
  });
  backend.setError('PUT /auth/pin', 403, 'wrong_password');
  backend.setResponse(VERIFY_ROUTE, {
    is_correct: true,
    remaining_attempt_count: 5,
  });

  await store.dispatch(savePin(staffId, PIN));

  expect(store.getState().session.profilesByStaffId[staffId]?.has_pin).toBe(
    true,
  );
});
