CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('procedure', 'progress')),
  body_area text,
  taken_at timestamptz NOT NULL DEFAULT now(),
  note text,
  object_key text NOT NULL,
  thumb_key text NOT NULL,
  uploaded_by uuid NOT NULL,
  upload_state text NOT NULL DEFAULT 'done' CHECK (upload_state IN ('queued', 'uploading', 'done', 'failed')),
  -- Identifies a retried upload. NULL in rows that the desktop program wrote.
  image_sha256 bytea,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, uploaded_by) REFERENCES memberships
);
CREATE INDEX ON photos (customer_id, taken_at, id);
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON photos FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('photos', 'photo');

-- An object is deleted only if none of these columns holds its key.
CREATE INDEX ON photos (object_key);
CREATE INDEX ON photos (thumb_key);
CREATE INDEX ON procedure_records USING gin (attachment_keys);
CREATE INDEX ON consent_documents (pdf_key);

-- Keeps a retried upload from restoring a deleted photo.
CREATE TABLE deleted_photos (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL
);

CREATE FUNCTION record_photo_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_photos VALUES (OLD.id, OLD.clinic_id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER record_photo_deletion AFTER DELETE ON photos FOR EACH ROW EXECUTE FUNCTION record_photo_deletion();

CREATE FUNCTION normalize_body_area(body_area text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN lower(btrim(regexp_replace(normalize(body_area, NFC), '\s+', ' ', 'g')));
