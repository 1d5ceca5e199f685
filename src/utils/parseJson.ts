import type { ZodType } from 'zod';

/** Returns null if `json` is null, is malformed or does not match `schema`. */
export function parseJson<Value>(
  json: string | null,
  schema: ZodType<Value>,
): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
