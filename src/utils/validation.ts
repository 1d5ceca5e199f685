import type { z } from 'zod';

import { i18n } from '../i18n';

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('common.validation.tooLong', { maximum: issue.maximum });
  }
  const isBlank = String(issue.input ?? '').trim() === '';
  return i18n.t(
    isBlank ? 'common.validation.required' : 'common.validation.invalid',
  );
}

/** Checks form values against a generated schema, and returns Formik errors by top-level field. */
export function validateWithSchema(
  schema: z.ZodType,
  values: unknown,
): Record<string, string> {
  const issues =
    schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(issue => [String(issue.path[0]), describeIssue(issue)]),
  );
}
