import { PDFDocument } from '@cantoo/pdf-lib';
import { execFileSync } from 'node:child_process';

import { shareConsentPdf } from './shareConsentPdf';
import {
  buildConsentSummary,
  CONSENT_ID,
} from '../../../../dev/testing/fixtures/consent';
import { createTestRuntime } from '../../../../dev/testing/renderWithApp';
import { appLocked } from '../../../store/lockSlice';

const VOIDED_SUMMARY = buildConsentSummary({
  status: 'voided',
  voided_at: '2027-01-13T14:05:00Z',
});

async function buildTwoPagePdf(encryption?) {
  const document = await PDFDocument.create();
  document.addPage().drawText('First', { x: 50, y: 780 });
  document.addPage().drawText('Second', { x: 50, y: 780 });
  if (encryption) {
    document.encrypt(encryption);
  }
  return document.save({ objectsPerTick: Infinity });
}

async function shareStoredPdf(summary, storedPdf: Uint8Array) {
  const { store, backend, services } = await createTestRuntime();
  backend.setResponse(`GET /consents/${CONSENT_ID}/pdf`, storedPdf);
  const error = await store.dispatch(
    shareConsentPdf(summary, 'America/New_York'),
  );
  const { sharePdf } = services.device.documents;
  return { error, sharedPdf: jest.mocked(sharePdf).mock.lastCall?.[1] };
}

/** Returns each page's text without white space, which poppler inserts into rotated text. */
function extractPageTexts(input?: Uint8Array) {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input })
    .toString()
    .split('\f')
    .slice(0, -1)
    .map(text => text.replace(/\s/g, ''));
}

test('a signed PDF is shared unchanged', async () => {
  const storedPdf = await buildTwoPagePdf();

  const { sharedPdf } = await shareStoredPdf(buildConsentSummary(), storedPdf);

  expect(sharedPdf).toEqual(storedPdf);
});

test.each([
  ['a voided PDF', undefined],
  ['a voided PDF with an owner password', { ownerPassword: 'desktop' }],
])('%s is marked on every page', async (_description, encryption) => {
  const storedPdf = await buildTwoPagePdf(encryption);

  const { sharedPdf } = await shareStoredPdf(VOIDED_SUMMARY, storedPdf);

  expect(extractPageTexts(sharedPdf)).toEqual([
    'FirstVOIDVoidedon13Jan2027,09:05',
    'SecondVOIDVoidedon13Jan2027,09:05',
  ]);
});

test('a voided PDF that cannot be marked is not shared', async () => {
  const outcome = await shareStoredPdf(VOIDED_SUMMARY, new Uint8Array(8));

  expect(outcome).toEqual({
    error: { code: 'void_mark_failed' },
    sharedPdf: undefined,
  });
});

test('the share sheet does not open if the app locks during the download', async () => {
  const { store, backend, services } = await createTestRuntime();
  backend.setResponder(`GET /consents/${CONSENT_ID}/pdf`, () => {
    store.dispatch(appLocked('manual'));
    return { body: new Uint8Array(8) };
  });

  await store.dispatch(shareConsentPdf(buildConsentSummary(), 'UTC'));

  expect(services.device.documents.sharePdf).not.toHaveBeenCalled();
});
