CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  device_code text NOT NULL UNIQUE,
  -- SHA-256 of the per-install secret. The device cannot sign in while this is NULL.
  secret_hash bytea,
  label text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'revoked')),
  requested_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON devices (clinic_id);
CALL track_changes('devices', 'device');

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  staff_id uuid NOT NULL REFERENCES staff,
  refreshed_at timestamptz NOT NULL,
  pin_failure_count int NOT NULL DEFAULT 0,
  ended boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sessions (device_id, staff_id);
CREATE INDEX ON sessions (clinic_id, staff_id) WHERE NOT ended;

-- The notification closes the session's sockets.
CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_change(OLD.clinic_id, 'session', OLD.id);
  RETURN NULL;
END $$;
CREATE TRIGGER notify_session_end AFTER UPDATE OF ended OR DELETE ON sessions
  FOR EACH ROW WHEN (NOT OLD.ended) EXECUTE FUNCTION notify_session_end();

-- Revocation ends sessions, so that a later approval does not make old tokens valid again.
CREATE FUNCTION end_device_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sessions SET ended = true WHERE device_id = OLD.id AND NOT ended;
  RETURN NULL;
END $$;
CREATE TRIGGER end_device_sessions AFTER UPDATE OF status ON devices
  FOR EACH ROW WHEN (NEW.status <> 'approved') EXECUTE FUNCTION end_device_sessions();

CREATE FUNCTION end_membership_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status IS DISTINCT FROM 'active' THEN
    UPDATE sessions SET ended = true WHERE clinic_id = OLD.clinic_id AND staff_id = OLD.staff_id AND NOT ended;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER end_membership_sessions AFTER UPDATE OF status OR DELETE ON memberships
  FOR EACH ROW WHEN (OLD.status = 'active') EXECUTE FUNCTION end_membership_sessions();
