import { PDFPage } from '@cantoo/pdf-lib';
import { execFileSync } from 'node:child_process';

import { buildConsentPdf, findUnprintableCharacters } from '.';
import { createFakeDocuments } from '../../../dev/testing/fakeDocuments';
import {
  buildConsentSignature,
  buildConsentSnapshot,
  buildStruckBlock,
  CONSENT_ID,
} from '../../../dev/testing/fixtures/consent';

function buildPdf(overrides, documents = createFakeDocuments()) {
  return buildConsentPdf(documents, {
    id: CONSENT_ID,
    snapshot: buildConsentSnapshot(overrides),
    signature: buildConsentSignature(),
  });
}

/** Reads the PDF back with poppler, which shares no code with the writer. */
async function extractText(overrides) {
  const input = await buildPdf(overrides);
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input }).toString();
}

test('the PDF holds every part of the record', async () => {
  const text = await extractText({
    guardian: { name: 'Ada Holt', relationship: 'Mother' },
  });

  expect(text.trim().split('\n')).toEqual([
    'Riverside Skin Clinic',
    'Laser treatment consent',
    'Customer Mira Holt',
    'Chart number 10042',
    'Procedure Laser toning',
    'Possible side effects',
    'Redness for a few hours',
    'You can change your mind.',
    'Confirmed by the signer',
    'I have read this form.',
    'I understand the risks.',
    'Signature',
    'Signed by Ada Holt, guardian (Mother)',
    'Witness Leo Brandt',
    'Signed on 12 Jan 2027, 10:42 (America/New_York)',
    'Template version 3',
    '10042 · Mira Holt Page 1 of 1',
    CONSENT_ID,
  ]);
});

test.each([
  '김하윤',
  'Łucja Żak',
  'Ελένη',
  'Ирина',
  '王秀英',
  '陳美玲',
  '山田はなこ',
  'Mira <b>& Holt',
])('the PDF shows the exact name %s', async name => {
  expect(await extractText({ customer_name: name.normalize('NFD') })).toContain(
    `Customer ${name}\n`,
  );
});

test('a Latin spelling replaces a name in another script', async () => {
  const text = await extractText({
    customer_name: 'ليلى',
    latin_spellings: { customer: 'Layla' },
  });

  expect(text).toContain('Customer Layla\n');
});

test('a long text continues over numbered pages without losing a word', async () => {
  const words = Array.from({ length: 2400 }, (_value, index) => `word${index}`);

  const text = await extractText({
    blocks: [{ kind: 'paragraph', text: words.join(' '), bold: false }],
  });

  expect(text.match(/word\d+/g)).toEqual(words);
  expect(text).toMatch(/Page (\d) of \1/);
});

test('a line crosses the struck text, and no other', async () => {
  const drawText = jest.spyOn(PDFPage.prototype, 'drawText');
  const drawLine = jest.spyOn(PDFPage.prototype, 'drawLine');

  await buildPdf({ blocks: [buildStruckBlock()] });

  const optionsByText = Object.fromEntries(drawText.mock.calls);
  const { x, y, size } = optionsByText['do not'];
  const crossingLines = drawLine.mock.calls
    .map(([line]) => line)
    .filter(({ start }) => start.y > y && start.y < y + size / 2);
  expect(crossingLines).toMatchObject([
    { start: { x }, end: { x: optionsByText[' agree.'].x } },
  ]);
});

test('the ticked checks move to the page of the signature', async () => {
  const text = await extractText({
    blocks: [{ kind: 'paragraph', text: 'Line\n'.repeat(26), bold: false }],
  });

  const [, secondPage] = text.split('\f');
  expect(secondPage).toMatch(/^Confirmed by the signer\n.*\nSignature\n/s);
});

test('an unprintable character fails the build', async () => {
  await expect(buildPdf({ customer_name: 'ليلى' })).rejects.toThrow('U+644');
});

test('only the fonts that the text needs are read', async () => {
  const documents = createFakeDocuments();

  await buildPdf({ customer_name: '김하윤' }, documents);

  expect(documents.readPdfFont.mock.calls.flat().sort()).toEqual([
    'NotoSans-Bold.ttf',
    'NotoSans-Regular.ttf',
    'NotoSansKR-Regular.ttf',
  ]);
});

test('unprintable characters are named once each', async () => {
  const characters = await findUnprintableCharacters(createFakeDocuments(), [
    'Żak\t김\u200b\n😀😀',
    'ש क',
  ]);

  expect(characters).toEqual(['😀', 'ש', 'क']);
});
