import { PDFDocument } from '@cantoo/pdf-lib';

import {
  drawBlock,
  drawCheckedItem,
  drawFields,
  drawHeading,
  drawRule,
  drawSignature,
  measureCheckedItems,
  TEXT_STYLES,
} from './drawConsentParts';
import { CONTENT_WIDTH, MARGIN, PageFlow } from './PageFlow';
import { getPrintedNames, listPrintedTexts } from './printedText';
import { Typesetter } from './Typesetter';
import { i18n } from '../../i18n';
import { toClinicDate, toClinicTime } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';
import type { ConsentSignature, ConsentSnapshot } from '../api';
import type { DocumentServices } from '../device/DocumentServices';

/** Keeps the signature on the page of its heading and of the fields below it. */
const SIGNATURE_SECTION_HEIGHT = 200;
const FOOTER_BASELINE = 44;
const FOOTER_LINE_HEIGHT = 11;

export interface ConsentPdfContent {
  id: string;
  snapshot: ConsentSnapshot;
  signature: ConsentSignature;
}

function listHeaderFields(snapshot: ConsentSnapshot): [string, string][] {
  return [
    [i18n.t('consent.fields.customer'), getPrintedNames(snapshot).customer],
    [i18n.t('consent.fields.chartNumber'), snapshot.chart_no],
    [i18n.t('consent.fields.procedure'), snapshot.procedure_name],
  ];
}

function listSignatureFields({
  snapshot,
  signature,
}: ConsentPdfContent): [string, string][] {
  const names = getPrintedNames(snapshot);
  const { guardian, timezone } = snapshot;
  const date = formatIsoDate(
    toClinicDate(signature.signed_at, timezone),
    'withYear',
  );
  const time = toClinicTime(signature.signed_at, timezone);
  const signer = guardian
    ? i18n.t('consent.guardianSigner', { ...guardian, name: names.guardian })
    : i18n.t('consent.customerSigner', { name: names.customer });
  return [
    [i18n.t('consent.fields.signer'), signer],
    [i18n.t('consent.fields.witness'), names.witness],
    [i18n.t('consent.fields.signedAt'), `${date}, ${time} (${timezone})`],
    [i18n.t('consent.fields.version'), String(snapshot.template_version)],
  ];
}

/** Identifies the customer and the document on every page, in case pages are separated. */
function drawFooters(
  document: PDFDocument,
  flow: PageFlow,
  { id, snapshot }: ConsentPdfContent,
): void {
  const style = TEXT_STYLES.footer;
  const pages = document.getPages();
  const [customerLine = ''] = flow.wrapLines(
    `${snapshot.chart_no} · ${getPrintedNames(snapshot).customer}`,
    style,
    CONTENT_WIDTH * 0.8,
  );
  pages.forEach((page, index) => {
    const drawLine = (line: string, x: number, y = FOOTER_BASELINE) =>
      flow.typesetter.drawLine(page, line, { x, y }, style);
    const pageLabel = i18n.t('consent.pdf.page', {
      pageNumber: index + 1,
      pageCount: pages.length,
    });
    const labelWidth = flow.typesetter.measureText(pageLabel, style);
    drawLine(customerLine, MARGIN);
    drawLine(pageLabel, MARGIN + CONTENT_WIDTH - labelWidth);
    drawLine(id, MARGIN, FOOTER_BASELINE - FOOTER_LINE_HEIGHT);
  });
}

/** Rejects, instead of printing an empty box, if the fonts lack a character of `content`. */
export async function buildConsentPdf(
  documents: DocumentServices,
  content: ConsentPdfContent,
): Promise<Uint8Array> {
  const { id, snapshot, signature } = content;
  const headerFields = listHeaderFields(snapshot);
  const signatureFields = listSignatureFields(content);
  const labels = i18n.t('consent.pdf', { returnObjects: true });

  const document = await PDFDocument.create();
  document.setTitle(snapshot.title);
  document.setCreator(i18n.t('common.appName'));
  document.setCreationDate(new Date(signature.signed_at));
  document.setModificationDate(new Date(signature.signed_at));
  const typesetter = await Typesetter.create(document, documents, [
    ...listPrintedTexts(snapshot),
    ...[...headerFields, ...signatureFields].flat(),
    ...Object.values(labels),
    `${id} · 0123456789`,
  ]);
  const flow = new PageFlow(document, typesetter);

  flow.writeParagraph(getPrintedNames(snapshot).clinic, TEXT_STYLES.clinic);
  flow.writeParagraph(snapshot.title, TEXT_STYLES.title);
  drawRule(flow);
  drawFields(flow, headerFields);
  drawRule(flow);
  snapshot.blocks.forEach(block => drawBlock(flow, block));
  const checks = snapshot.required_checks.filter((_check, index) =>
    signature.checked_items.includes(index),
  );
  if (checks.length > 0) {
    // A signature alone on a page could be attached to any text.
    flow.reserveHeight(
      measureCheckedItems(flow, checks) + SIGNATURE_SECTION_HEIGHT,
    );
    drawHeading(flow, labels.checks);
    checks.forEach(check => drawCheckedItem(flow, check));
  }
  flow.reserveHeight(SIGNATURE_SECTION_HEIGHT);
  drawHeading(flow, labels.signature);
  drawSignature(flow, signature.strokes);
  drawFields(flow, signatureFields);
  drawFooters(document, flow, content);
  return document.save({ objectsPerTick: Infinity });
}
