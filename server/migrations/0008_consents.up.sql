CREATE TABLE consent_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  title text NOT NULL,
  body_html text NOT NULL,
  required_checks text[] NOT NULL DEFAULT '{}',
  version int NOT NULL DEFAULT 1,
  active boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (clinic_id, id)
);
CALL track_changes('consent_templates', 'consent_template');

CREATE TABLE consent_documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  template_id uuid NOT NULL,
  template_version int NOT NULL,
  procedure_name text NOT NULL,
  signed_at timestamptz,
  witness_staff_id uuid NOT NULL,
  pdf_key text,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'signed', 'voided')),
  updated_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, template_id) REFERENCES consent_templates (clinic_id, id),
  FOREIGN KEY (clinic_id, witness_staff_id) REFERENCES memberships
);
CREATE INDEX ON consent_documents (customer_id, signed_at, id);
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON consent_documents FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('consent_documents', 'consent_document');
