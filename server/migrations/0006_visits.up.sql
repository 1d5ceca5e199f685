CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  appointment_id uuid UNIQUE,
  customer_id uuid NOT NULL,
  date date NOT NULL CHECK (isfinite(date)),
  status text NOT NULL DEFAULT 'expected' CHECK (status IN ('expected', 'waiting', 'in_progress', 'discharged')),
  room_id uuid,
  -- The room in which each status ended, which an undo restores.
  waiting_room_id uuid,
  in_progress_room_id uuid,
  -- When NULL, the appointment's staff_id and procedure_type apply.
  staff_id uuid,
  procedure_type text,
  checked_in_at timestamptz,
  started_at timestamptz,
  discharged_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (customer_id, id),
  FOREIGN KEY (clinic_id, appointment_id) REFERENCES appointments (clinic_id, id) ON DELETE SET NULL (appointment_id),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, room_id) REFERENCES rooms (clinic_id, id),
  FOREIGN KEY (clinic_id, waiting_room_id) REFERENCES rooms (clinic_id, id) ON DELETE SET NULL (waiting_room_id),
  FOREIGN KEY (clinic_id, in_progress_room_id) REFERENCES rooms (clinic_id, id) ON DELETE SET NULL (in_progress_room_id),
  FOREIGN KEY (clinic_id, staff_id) REFERENCES memberships
);
CREATE INDEX ON visits (clinic_id, date);
CREATE INDEX visits_in_building ON visits (clinic_id, date) WHERE status IN ('waiting', 'in_progress');
CREATE INDEX visits_expected ON visits (clinic_id, date) WHERE status = 'expected';
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON visits FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('visits', 'visit', 'waiting_room_id', 'in_progress_room_id');

-- Keeps the step timestamps and previous rooms consistent with status, whoever changes it.
CREATE FUNCTION record_visit_step() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'waiting' THEN
    NEW.waiting_room_id := OLD.room_id;
  ELSIF OLD.status = 'in_progress' THEN
    NEW.in_progress_room_id := OLD.room_id;
  END IF;
  NEW.checked_in_at := CASE WHEN NEW.status <> 'expected' THEN coalesce(NEW.checked_in_at, now()) END;
  NEW.started_at := CASE NEW.status WHEN 'in_progress' THEN coalesce(NEW.started_at, now()) WHEN 'discharged' THEN NEW.started_at END;
  NEW.discharged_at := CASE NEW.status WHEN 'discharged' THEN coalesce(NEW.discharged_at, now()) END;
  RETURN NEW;
END $$;
CREATE TRIGGER record_first_step BEFORE INSERT ON visits
  FOR EACH ROW WHEN (NEW.status IN ('waiting', 'in_progress')) EXECUTE FUNCTION record_visit_step();
CREATE TRIGGER record_next_step BEFORE UPDATE OF status ON visits
  FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION record_visit_step();

-- Creates, moves, checks in or deletes the appointment's expected visit. It never changes a checked-in one.
CREATE FUNCTION sync_expected_visit(appointment appointments) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  visit_status text := CASE appointment.status WHEN 'booked' THEN 'expected' WHEN 'arrived' THEN 'waiting' END;
  visit_date date := (SELECT appointment.start_at AT TIME ZONE timezone FROM clinics WHERE id = appointment.clinic_id);
BEGIN
  IF visit_status IS NULL THEN
    DELETE FROM visits WHERE appointment_id = appointment.id AND status = 'expected';
  ELSIF EXISTS (SELECT FROM visits WHERE appointment_id = appointment.id) THEN
    UPDATE visits SET customer_id = appointment.customer_id, date = visit_date, status = visit_status
    WHERE appointment_id = appointment.id AND status = 'expected'
      AND (customer_id, date, status) <> (appointment.customer_id, visit_date, visit_status);
  ELSE
    INSERT INTO visits (clinic_id, appointment_id, customer_id, date, status)
    VALUES (appointment.clinic_id, appointment.id, appointment.customer_id, visit_date, visit_status);
  END IF;
END $$;

CREATE FUNCTION apply_appointment_to_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM sync_expected_visit(NEW);
  IF NEW.staff_id <> OLD.staff_id THEN
    UPDATE visits SET staff_id = NULL WHERE appointment_id = NEW.id AND status <> 'discharged';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_to_visit AFTER INSERT OR UPDATE OF status, start_at, customer_id, staff_id ON appointments
  FOR EACH ROW EXECUTE FUNCTION apply_appointment_to_visit();

-- A checked-in visit outlives its appointment, and keeps the staff member and procedure.
CREATE FUNCTION detach_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM visits WHERE appointment_id = OLD.id AND status = 'expected';
  UPDATE visits SET staff_id = coalesce(staff_id, OLD.staff_id), procedure_type = coalesce(procedure_type, OLD.procedure_type)
  WHERE appointment_id = OLD.id;
  RETURN OLD;
END $$;
CREATE TRIGGER detach_visit BEFORE DELETE ON appointments FOR EACH ROW EXECUTE FUNCTION detach_visit();

CREATE FUNCTION apply_timezone_to_visits() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM sync_expected_visit(a) FROM appointments a WHERE a.clinic_id = NEW.id AND a.status = 'booked';
  RETURN NULL;
END $$;
CREATE TRIGGER apply_timezone_to_visits AFTER UPDATE OF timezone ON clinics
  FOR EACH ROW WHEN (NEW.timezone <> OLD.timezone) EXECUTE FUNCTION apply_timezone_to_visits();

-- The triggers below have the condition pg_trigger_depth() = 0, so they skip the writes of those above.

-- The desktop program may set arrived before it inserts its own visit, so a bare check-in is replaced too.
CREATE FUNCTION replace_generated_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM visits
  WHERE appointment_id = NEW.appointment_id AND id <> NEW.id
    AND (status = 'expected' OR (status = 'waiting' AND room_id IS NULL AND NEW.status <> 'expected'));
  RETURN NEW;
END $$;
CREATE TRIGGER replace_generated_visit BEFORE INSERT ON visits
  FOR EACH ROW WHEN (NEW.appointment_id IS NOT NULL AND pg_trigger_depth() = 0) EXECUTE FUNCTION replace_generated_visit();

CREATE FUNCTION apply_visit_to_appointment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'expected' THEN
    UPDATE appointments SET status = 'booked' WHERE id = NEW.appointment_id AND status = 'arrived' AND OLD.status <> 'expected';
    PERFORM sync_expected_visit(a) FROM appointments a WHERE a.id = NEW.appointment_id;
  ELSIF TG_OP = 'INSERT' OR OLD.status = 'expected' THEN
    UPDATE appointments SET status = 'arrived' WHERE id = NEW.appointment_id AND status IN ('booked', 'no_show');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_to_appointment AFTER INSERT OR UPDATE OF status ON visits
  FOR EACH ROW WHEN (NEW.appointment_id IS NOT NULL AND pg_trigger_depth() = 0) EXECUTE FUNCTION apply_visit_to_appointment();
