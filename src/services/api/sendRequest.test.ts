import { sendRequest } from './sendRequest';
import {
  buildProfile,
  buildSignInResult,
} from '../../../dev/testing/fixtures/session';
import { createTestRuntime } from '../../../dev/testing/renderWithApp';
import { startSession } from '../../store/sessionSlice';

async function createRuntimeWithExpiredToken() {
  const runtime = await createTestRuntime();
  runtime.backend.setResponder('GET /rooms', request =>
    request.headers.Authorization === 'Bearer access-2'
      ? { body: [] }
      : { status: 401, body: { code: 'invalid_token' } },
  );
  return runtime;
}

test('concurrent 401 responses share one refresh', async () => {
  const { store, backend } = await createRuntimeWithExpiredToken();
  backend.setResponse('POST /auth/refresh', { access_token: 'access-2' });

  const results = await Promise.all(
    [1, 2, 3].map(() => store.dispatch(sendRequest({ url: '/rooms' }))),
  );

  expect(results).toEqual([{ data: [] }, { data: [] }, { data: [] }]);
  expect(backend.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a lost refresh response keeps the session', async () => {
  const { store, backend, profile } = await createRuntimeWithExpiredToken();
  backend.setResponder('POST /auth/refresh', () => 'timeout');

  await store.dispatch(sendRequest({ url: '/rooms' }));

  expect(store.getState().session.activeStaffId).toBe(profile.staff_id);
});

test('a refused refresh signs the user out', async () => {
  const { store, backend } = await createRuntimeWithExpiredToken();
  backend.setError('POST /auth/refresh', 401, 'session_ended');

  await store.dispatch(sendRequest({ url: '/rooms' }));

  expect(store.getState().session.activeStaffId).toBeNull();
});

test('an unreachable server makes the app offline', async () => {
  const { store, backend } = await createTestRuntime();
  backend.setResponder('GET /rooms', () => 'offline');

  await store.dispatch(sendRequest({ url: '/rooms' }));

  expect(store.getState().connection.isOffline).toBe(true);
});

test('a network error after 15 s is a timeout', async () => {
  const { store, backend } = await createTestRuntime();
  backend.setResponder('GET /rooms', () => {
    jest.setSystemTime(Date.now() + 15_000);
    return 'offline';
  });

  const { error } = await store.dispatch(sendRequest({ url: '/rooms' }));

  expect(error).toEqual({ code: 'timeout' });
});

test('a request in flight keeps its session across a user switch', async () => {
  const { store, backend } = await createRuntimeWithExpiredToken();
  backend.setResponder('POST /auth/refresh', async () => {
    await store.dispatch(
      startSession({
        ...buildSignInResult(buildProfile({ staff_id: 'colleague' })),
        access_token: 'colleague-access',
      }),
    );
    return { body: { access_token: 'access-2' } };
  });

  await store.dispatch(sendRequest({ url: '/rooms' }));

  expect(backend.getRequests('GET /rooms').at(-1)?.headers.Authorization).toBe(
    'Bearer access-2',
  );
});

test('the end of a replaced session does not sign out the new one', async () => {
  const { store, backend, profile } = await createTestRuntime();
  backend.setResponder('GET /rooms', async request => {
    if (request.headers.Authorization === 'Bearer access-2') {
      return { body: [] };
    }
    await store.dispatch(
      startSession({
        ...buildSignInResult(),
        access_token: 'access-2',
        refresh_token: 'refresh-2',
      }),
    );
    return { status: 401, body: { code: 'session_ended' } };
  });

  await store.dispatch(sendRequest({ url: '/rooms' }));

  expect(store.getState().session.activeStaffId).toBe(profile.staff_id);
});
