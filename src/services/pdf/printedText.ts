import { listSpans } from './spans';
import type { ConsentSnapshot } from '../api';

/** Returns NFC text without invisible characters, and with line feeds as its only special white space. */
export function toPrintedText(text: string): string {
  return text
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu, '')
    .normalize('NFC');
}

/** Returns the names as the PDF prints them: the Latin spelling, where staff entered one. */
export function getPrintedNames(snapshot: ConsentSnapshot) {
  const spellings = snapshot.latin_spellings;
  return {
    clinic: spellings.clinic ?? snapshot.clinic_name,
    customer: spellings.customer ?? snapshot.customer_name,
    guardian: spellings.guardian ?? snapshot.guardian?.name,
    witness: spellings.witness ?? snapshot.witness_name,
  };
}

/** Returns every text that the PDF takes from `snapshot`. */
export function listPrintedTexts(snapshot: ConsentSnapshot): string[] {
  return [
    ...Object.values(getPrintedNames(snapshot)),
    snapshot.guardian?.relationship,
    snapshot.chart_no,
    snapshot.procedure_name,
    snapshot.title,
    ...snapshot.blocks.flatMap(listSpans).map(span => span.text),
    ...snapshot.required_checks,
  ].filter(text => text !== undefined);
}
