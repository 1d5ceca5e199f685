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
  updated_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, uploaded_by) REFERENCES memberships
);
CREATE INDEX ON photos (customer_id, taken_at, id);
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON photos FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('photos', 'photo');
