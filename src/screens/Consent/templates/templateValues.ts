import type { ZodType } from 'zod';

import { i18n } from '../../../i18n';
import { type ConsentTemplateDetails, schemas } from '../../../services/api';
import { validateWithSchema } from '../../../utils/validation';

const { shape } = schemas.UpdateConsentTemplateBody;

export const EMPTY_TEMPLATE: ConsentTemplateDetails = {
  title: '',
  blocks: [{ kind: 'paragraph', text: '', bold: false }],
  required_checks: [''],
};

export function toTemplateValues({
  title,
  blocks,
  required_checks,
}: ConsentTemplateDetails): ConsentTemplateDetails {
  return { title, blocks, required_checks };
}

export function removeBlankEntries(
  values: ConsentTemplateDetails,
): ConsentTemplateDetails {
  return {
    title: values.title,
    blocks: values.blocks.filter(block => block.text.trim() !== ''),
    required_checks: values.required_checks.filter(
      check => check.trim() !== '',
    ),
  };
}

export function listTemplateTexts({
  title,
  blocks,
  required_checks,
}: ConsentTemplateDetails): string[] {
  return [title, ...blocks.map(block => block.text), ...required_checks];
}

/** Blank entries are valid, because they are not saved. */
function validateEntry(schema: ZodType, text: string): string | undefined {
  return text.trim() === ''
    ? undefined
    : Object.values(validateWithSchema(schema, text))[0];
}

export function validateBlockText(text: string): string | undefined {
  return validateEntry(shape.blocks.element.shape.text, text);
}

export function validateCheckText(text: string): string | undefined {
  return validateEntry(shape.required_checks.element, text);
}

export function validateTemplate(
  values: ConsentTemplateDetails,
): Record<string, string> {
  const details = removeBlankEntries(values);
  const errors = validateWithSchema(schemas.UpdateConsentTemplateBody, details);
  if (errors.blocks) {
    errors.blocks =
      details.blocks.length === 0
        ? i18n.t('consent.editor.textRequired')
        : i18n.t('consent.editor.textTooLong', {
            maximum: schemas.updateConsentTemplateBodyBlocksMax,
          });
  }
  if (errors.required_checks) {
    errors.required_checks = i18n.t('consent.editor.checksTooLong', {
      maximum: schemas.updateConsentTemplateBodyRequiredChecksMax,
    });
  }
  return errors;
}
