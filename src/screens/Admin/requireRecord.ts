import type { ApiError } from '../../services/api';

const NOT_FOUND: ApiError = { code: 'not_found' };

/** Returns the row with `id`, or fails as a request for that row would. */
export function requireRecord<Row extends { id: string }>(
  rows: Row[],
  id: string,
): Row {
  const record = rows.find(row => row.id === id);
  if (!record) {
    throw NOT_FOUND;
  }
  return record;
}
