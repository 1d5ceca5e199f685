CREATE TABLE access_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  staff_id uuid NOT NULL REFERENCES staff,
  role text NOT NULL CHECK (role IN ('admin', 'clinician', 'coordinator', 'nurse')),
  note text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  requested_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON access_requests (clinic_id, staff_id) WHERE status = 'pending';
CREATE INDEX ON access_requests (clinic_id, staff_id, requested_at);
CALL track_changes('access_requests', 'access_request');

CREATE INDEX ON audit_log (clinic_id, occurred_at, id);
CREATE INDEX ON audit_log (customer_id, occurred_at, id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON audit_log (staff_id, occurred_at, id) WHERE staff_id IS NOT NULL;

CREATE FUNCTION reject_audit_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_log is append-only; % is not permitted', TG_OP USING ERRCODE = 'insufficient_privilege';
END $$;
CREATE TRIGGER reject_audit_log_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_log_change();
