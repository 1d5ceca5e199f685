import { act, screen } from '@testing-library/react-native';

import {
  listPendingConsentIds,
  savePendingConsent,
} from './pendingConsentStorage';
import { useConsentUploads } from './useConsentUploads';
import {
  buildConsentSignature,
  buildConsentSummary,
  CONSENT_CUSTOMER_ID,
  CONSENT_ID,
} from '../../../../dev/testing/fixtures/consent';
import {
  createTestRuntime,
  renderWithApp,
} from '../../../../dev/testing/renderWithApp';
import { DocumentsTab } from '../documents/DocumentsTab';

const UPLOAD_ROUTE = `POST /consents/${CONSENT_ID}/pdf`;
const BASE64_PDF = 'JVBERi0x';

function DocumentsWithUploads() {
  useConsentUploads();
  return <DocumentsTab customerId={CONSENT_CUSTOMER_ID} />;
}

async function storePdf(base64Pdf = BASE64_PDF) {
  const runtime = await createTestRuntime();
  await savePendingConsent(
    runtime.services.encryptedStorage,
    {
      id: CONSENT_ID,
      customerId: CONSENT_CUSTOMER_ID,
      title: 'Laser treatment consent',
      signature: buildConsentSignature(),
    },
    base64Pdf,
  );
  runtime.backend.setResponse(
    `GET /customers/${CONSENT_CUSTOMER_ID}/consents`,
    { items: [], next_cursor: null },
  );
  return runtime;
}

function advanceSeconds(secondCount: number) {
  return act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

async function restartApp({ backend, services }) {
  await renderWithApp(<DocumentsWithUploads />, {
    backend,
    device: services.device,
  });
  await advanceSeconds(1);
}

test('a stored PDF is encrypted', async () => {
  const { keyValueStorage } = (await storePdf()).services.device;

  const keys = await keyValueStorage.getAllKeys();
  const values = await Promise.all(keys.map(keyValueStorage.getItem));

  expect(values.join()).not.toMatch(/JVBERi0x|Laser/);
});

test('a PDF of several chunks is uploaded whole after a restart', async () => {
  const base64Pdf = BASE64_PDF.repeat(62_500) + 'RU9G';
  const runtime = await storePdf(base64Pdf);
  runtime.backend.setResponse(UPLOAD_ROUTE, buildConsentSummary());

  await restartApp(runtime);

  const [request] = runtime.backend.getRequests(UPLOAD_ROUTE);
  expect(request.body.get('pdf') === base64Pdf).toBe(true);
});

test('the stored PDF is deleted only once a retry succeeds', async () => {
  const runtime = await storePdf();
  const { backend, services } = runtime;
  backend.setError(UPLOAD_ROUTE, 503, 'storage_unavailable');
  await restartApp(runtime);
  expect(await listPendingConsentIds(services.encryptedStorage)).toHaveLength(
    1,
  );

  backend.setResponse(UPLOAD_ROUTE, buildConsentSummary());
  await advanceSeconds(3);

  expect(await listPendingConsentIds(services.encryptedStorage)).toEqual([]);
});

test('a refused upload is shown and not retried', async () => {
  const runtime = await storePdf();
  runtime.backend.setError(UPLOAD_ROUTE, 422, 'signed_at_out_of_range');

  await restartApp(runtime);
  await advanceSeconds(60);

  expect(screen.getByText('Upload refused')).toBeOnTheScreen();
  expect(runtime.backend.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});
