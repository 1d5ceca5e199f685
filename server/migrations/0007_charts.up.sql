CREATE TABLE chart_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  addendum_to_id uuid CHECK (addendum_to_id <> id),
  created_at timestamptz NOT NULL DEFAULT now() CHECK (isfinite(created_at)),
  edited_at timestamptz CHECK (isfinite(edited_at)),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (customer_id, id),
  FOREIGN KEY (customer_id, addendum_to_id) REFERENCES chart_notes (customer_id, id) ON DELETE SET NULL (addendum_to_id),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, author_id) REFERENCES memberships
);
CREATE INDEX ON chart_notes (customer_id, created_at, id);
CREATE INDEX ON chart_notes (addendum_to_id) WHERE addendum_to_id IS NOT NULL;
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON chart_notes FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('chart_notes', 'chart_note');

-- The bodies that edits replaced.
CREATE TABLE chart_note_versions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  note_id uuid NOT NULL REFERENCES chart_notes ON DELETE CASCADE,
  body text NOT NULL,
  written_at timestamptz NOT NULL
);
CREATE INDEX ON chart_note_versions (note_id, written_at, id);

CREATE FUNCTION store_note_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO chart_note_versions (note_id, body, written_at)
  VALUES (OLD.id, OLD.body, coalesce(OLD.edited_at, OLD.created_at));
  IF NEW.edited_at IS NULL OR NEW.edited_at = OLD.edited_at THEN
    NEW.edited_at := clock_timestamp();
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER store_note_version BEFORE UPDATE ON chart_notes
  FOR EACH ROW WHEN (NEW.body <> OLD.body) EXECUTE FUNCTION store_note_version();

-- Expands procedure_records.materials into typed rows. A value of the wrong type raises an error.
CREATE FUNCTION list_materials(materials jsonb)
RETURNS TABLE (product text, lot text, expires_on date, quantity float8, unit text) LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT product, coalesce(lot, ''), expires_on, quantity, coalesce(unit, '')
  FROM jsonb_to_recordset(materials) AS material (product text, lot text, expires_on date, quantity float8, unit text);
END;

CREATE FUNCTION are_materials_valid(materials jsonb) RETURNS boolean LANGUAGE sql STABLE
RETURN NOT EXISTS (
  SELECT FROM list_materials(materials)
  WHERE (btrim(product) <> '' AND quantity > 0 AND quantity < 'Infinity') IS NOT TRUE OR NOT isfinite(expires_on));

CREATE TABLE procedure_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  visit_id uuid,
  name text NOT NULL,
  detail text,
  performed_by uuid NOT NULL,
  performed_at timestamptz NOT NULL DEFAULT now() CHECK (isfinite(performed_at)),
  -- Part of the row, so that updated_at, the audit log and notifications cover it.
  materials jsonb NOT NULL DEFAULT '[]' CHECK (are_materials_valid(materials)),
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

-- Limits the audit entries for reading notes and procedure records to one per reader, device,
-- customer and 15-minute interval, because an open chart refetches after every change.
CREATE UNIQUE INDEX audit_log_clinical_reads
  ON audit_log (customer_id, staff_id, device_id, date_bin('15 minutes', occurred_at, timestamptz '2000-01-01Z'))
  WHERE entity = 'clinical_records';
