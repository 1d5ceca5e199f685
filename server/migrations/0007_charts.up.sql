CREATE TABLE chart_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  edited_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, author_id) REFERENCES memberships
);
CREATE INDEX ON chart_notes (customer_id, created_at, id);
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON chart_notes FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('chart_notes', 'chart_note');

CREATE TABLE procedure_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  visit_id uuid,
  name text NOT NULL,
  detail text,
  performed_by uuid NOT NULL,
  performed_at timestamptz NOT NULL DEFAULT now(),
  attachment_keys text[] NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (customer_id, id),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (customer_id, visit_id) REFERENCES visits (customer_id, id) ON DELETE SET NULL (visit_id),
  FOREIGN KEY (clinic_id, performed_by) REFERENCES memberships
);
CREATE INDEX ON procedure_records (customer_id, performed_at, id);
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON procedure_records FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('procedure_records', 'procedure_record');
