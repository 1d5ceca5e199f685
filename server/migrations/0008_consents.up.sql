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

-- A content change always raises the version, and no write lowers it.
CREATE FUNCTION increment_template_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := greatest(NEW.version, OLD.version +
    ((NEW.title, NEW.body_html, NEW.required_checks) IS DISTINCT FROM (OLD.title, OLD.body_html, OLD.required_checks))::int);
  RETURN NEW;
END $$;
CREATE TRIGGER increment_template_version BEFORE UPDATE ON consent_templates
  FOR EACH ROW EXECUTE FUNCTION increment_template_version();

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
  -- The columns from here to signature_strokes are NULL in documents that the desktop program inserts.
  snapshot jsonb,
  device_id uuid,
  started_at timestamptz,
  pdf_sha256 bytea,
  checked_items int[],
  signature_strokes jsonb,
  void_reason text,
  voided_at timestamptz,
  voided_by uuid,
  updated_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, template_id) REFERENCES consent_templates (clinic_id, id),
  FOREIGN KEY (clinic_id, witness_staff_id) REFERENCES memberships,
  FOREIGN KEY (clinic_id, voided_by) REFERENCES memberships,
  CONSTRAINT signed_document_has_pdf CHECK (status <> 'signed' OR (signed_at IS NOT NULL AND pdf_key IS NOT NULL))
);
CREATE INDEX ON consent_documents (customer_id, coalesce(signed_at, 'epoch'), id);
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON consent_documents FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('consent_documents', 'consent_document');

-- A signed document accepts one change: becoming voided, with a reason. A voided one accepts none.
CREATE FUNCTION protect_signed_consent() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  void_columns text[] := '{status, void_reason, voided_at, voided_by, updated_at}';
BEGIN
  IF TG_OP = 'UPDATE' AND OLD.status = 'signed' AND NEW.status = 'voided' AND btrim(NEW.void_reason) <> ''
    AND to_jsonb(NEW) - void_columns = to_jsonb(OLD) - void_columns THEN
    NEW.voided_at := coalesce(NEW.voided_at, now());
    RETURN NEW;
  END IF;
  RAISE EXCEPTION '% on consent_documents refused: a signed document can only be voided, with a void_reason', TG_OP
    USING ERRCODE = 'check_violation';
END $$;
CREATE TRIGGER protect_signed_consent BEFORE UPDATE OR DELETE ON consent_documents
  FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION protect_signed_consent();
CREATE TRIGGER protect_signed_consents_from_truncate BEFORE TRUNCATE ON consent_documents
  EXECUTE FUNCTION protect_signed_consent();
