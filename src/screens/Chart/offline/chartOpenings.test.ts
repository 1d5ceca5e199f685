import { queueChartOpening, sendChartOpenings } from './chartOpenings';
import { buildCustomer } from '../../../../dev/testing/fixtures/customers';
import {
  buildProfile,
  buildSignInResult,
} from '../../../../dev/testing/fixtures/session';
import { createTestRuntime } from '../../../../dev/testing/renderWithApp';
import { signOut } from '../../../services/api/signOut';
import { startSession } from '../../../store/sessionSlice';

const customerId = buildCustomer().id;
const ROUTE = `POST /customers/${customerId}/chart-openings`;

/** Leaves one unsent opening, after one failed request, and a reachable server. */
async function openChartOffline() {
  const runtime = await createTestRuntime();
  runtime.backend.setResponder(ROUTE, () => 'offline');
  await runtime.store.dispatch(
    queueChartOpening(runtime.profile.staff_id, customerId),
  );
  runtime.backend.setResponder(ROUTE, () => ({ status: 204 }));
  return runtime;
}

test('an accepted opening is not sent again', async () => {
  const { backend, store } = await openChartOffline();
  await store.dispatch(sendChartOpenings());

  await store.dispatch(sendChartOpenings());

  expect(backend.getRequests(ROUTE)).toHaveLength(2);
});

test('an unsent opening survives sign-out and keeps its time', async () => {
  const { backend, store, profile } = await openChartOffline();
  await store.dispatch(signOut(profile.staff_id));
  jest.setSystemTime(Date.now() + 60_000);
  await store.dispatch(startSession(buildSignInResult(profile)));

  await store.dispatch(sendChartOpenings());

  const [failedRequest, retry] = backend.getRequests(ROUTE);
  expect(retry?.body).toEqual(failedRequest?.body);
});

test('an unsent opening is not attributed to the next staff member', async () => {
  const { backend, store, profile } = await openChartOffline();
  await store.dispatch(signOut(profile.staff_id));
  const otherProfile = buildProfile({
    staff_id: '00000000-0000-4000-8000-000000000009',
  });
  await store.dispatch(startSession(buildSignInResult(otherProfile)));

  await store.dispatch(sendChartOpenings());

  expect(backend.getRequests(ROUTE)).toHaveLength(1);
});

test('an unreadable entry does not block later openings', async () => {
  const { backend, store, services, profile } = await createTestRuntime();
  await services.device.keyValueStorage.setItem('audit.corrupt', 'AAAA');

  await store.dispatch(queueChartOpening(profile.staff_id, customerId));

  expect(backend.getRequests(ROUTE)).toHaveLength(1);
});

test('an opening that cannot be stored is still sent', async () => {
  const { backend, store, services, profile } = await createTestRuntime();
  jest
    .spyOn(services.encryptedStorage, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await store.dispatch(queueChartOpening(profile.staff_id, customerId));

  expect(backend.getRequests(ROUTE)).toHaveLength(1);
});
