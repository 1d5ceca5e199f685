import { i18n } from '../../i18n';
import type { AuditEntry } from '../../services/api';

function describeActor({ source, staff_name }: AuditEntry): string {
  return staff_name ?? i18n.t(`admin.auditLog.sources.${source}`);
}

function describeObject({
  entity,
  entity_name,
  customer_name,
}: AuditEntry): string {
  const key = `admin.auditLog.entities.${entity}`;
  return i18n.t(entity_name === null ? [`${key}_unnamed`, key] : key, {
    name: entity_name,
    customer: customer_name ?? i18n.t('admin.auditLog.deletedCustomer'),
    defaultValue: i18n.t('admin.auditLog.unknownEntity'),
  });
}

/** Signing and voiding are stored as updates, but "changed" would suggest that a form's text was edited. */
function classifyAction({ entity, action, changed_columns }: AuditEntry) {
  if (entity === 'consent_document' && action === 'update') {
    if (changed_columns.includes('void_reason')) {
      return 'void';
    }
    if (changed_columns.includes('signed_at')) {
      return 'sign';
    }
  }
  return action;
}

/** Returns a sentence such as "Dana Okafor changed the room “Lounge”". */
export function describeAuditEntry(entry: AuditEntry): string {
  const action = classifyAction(entry);
  return i18n.t(
    [
      `admin.auditLog.sentences.${entry.entity}_${action}`,
      `admin.auditLog.sentences.${action}`,
    ],
    {
      actor: describeActor(entry),
      object: describeObject(entry),
      defaultValue: action,
    },
  );
}

/** Returns the changed fields in staff's words, such as "phone, date of birth". */
export function describeChangedColumns({
  changed_columns,
}: AuditEntry): string {
  const labels = changed_columns.map(column =>
    i18n.t(`admin.auditLog.columns.${column}`, {
      defaultValue: column.replace(/_/g, ' '),
    }),
  );
  return [...new Set(labels)].join(', ');
}
