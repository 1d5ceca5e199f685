import { signConsent } from './signConsent';
import {
  buildConsentDraft,
  buildConsentSignature,
  CONSENT_ID,
} from '../../../../dev/testing/fixtures/consent';
import { createTestRuntime } from '../../../../dev/testing/renderWithApp';
import { eraseRevokedDevice } from '../../../store/sessionSlice';
import { signingStarted, strokeAdded } from '../../../store/signingSlice';
import { listPendingConsentIds } from '../uploads/pendingConsentStorage';

/** The build waits for a frame, which the fake timers hold back until `finishSigning`. */
async function startSigning() {
  const { store, services } = await createTestRuntime();
  store.dispatch(signingStarted(buildConsentDraft()));
  store.dispatch(strokeAdded(buildConsentSignature().strokes[0]));
  const signing = store.dispatch(signConsent());
  async function finishSigning() {
    await jest.advanceTimersByTimeAsync(1_000);
    await signing;
  }
  return { store, storage: services.encryptedStorage, finishSigning };
}

test('the signed PDF is stored for upload', async () => {
  const { storage, finishSigning } = await startSigning();

  await finishSigning();

  expect(await listPendingConsentIds(storage)).toEqual([CONSENT_ID]);
});

test('a PDF that is built after the device was revoked is not kept', async () => {
  const { store, storage, finishSigning } = await startSigning();

  await store.dispatch(eraseRevokedDevice());
  await finishSigning();

  expect(await listPendingConsentIds(storage)).toEqual([]);
});
