import { readdirSync, readFileSync } from 'node:fs';

import {
  describeAuditEntry,
  describeChangedColumns,
} from './describeAuditEntry';
import { buildAuditEntry } from '../../../dev/testing/fixtures/admin';

const MIGRATIONS_DIRECTORY = `${__dirname}/../../../server/migrations`;

const auditedEntities = readdirSync(MIGRATIONS_DIRECTORY).flatMap(fileName =>
  [
    ...readFileSync(`${MIGRATIONS_DIRECTORY}/${fileName}`, 'utf8').matchAll(
      /track_changes\('\w+', '(\w+)'/g,
    ),
  ].map(match => match[1]),
);

test.each(auditedEntities)('the entity %s has its own words', entity => {
  const describeEntity = name =>
    describeAuditEntry(buildAuditEntry({ entity: name }));

  expect(describeEntity(entity)).not.toBe(describeEntity('unknown'));
});

test.each([
  [{ action: 'read' }, 'Priya Nair opened the chart of Mira Holt'],
  [
    { source: 'desktop', staff_name: null },
    'The desktop program changed the chart of Mira Holt',
  ],
  [
    { action: 'insert', entity: 'appointment' },
    'Priya Nair booked an appointment for Mira Holt',
  ],
  [
    { entity: 'consent_document', changed_columns: ['signed_at', 'status'] },
    'Priya Nair recorded the signature on a consent form for Mira Holt',
  ],
  [
    { entity: 'consent_document', changed_columns: ['status', 'void_reason'] },
    'Priya Nair voided a consent form for Mira Holt',
  ],
  [
    { entity: 'room', entity_name: 'Lounge' },
    'Priya Nair changed the room “Lounge”',
  ],
  [
    { action: 'delete', entity: 'procedure_type' },
    'Priya Nair deleted a procedure type',
  ],
  [
    { entity: 'photo', customer_name: null },
    'Priya Nair changed a photo of a deleted customer',
  ],
  [
    { customer_name: '{{actor}} $t(common.add)' },
    'Priya Nair changed the chart of {{actor}} $t(common.add)',
  ],
])('%j reads "%s"', (overrides, expected) => {
  expect(describeAuditEntry(buildAuditEntry(overrides))).toBe(expected);
});

test('changed columns are named once each, in staff’s words', () => {
  const entry = buildAuditEntry({
    changed_columns: ['birth_date', 'body_area', 'pdf_key', 'pdf_sha256'],
  });

  expect(describeChangedColumns(entry)).toBe('date of birth, body area, PDF');
});
