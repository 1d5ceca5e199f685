CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  appointment_id uuid UNIQUE,
  customer_id uuid NOT NULL,
  date date NOT NULL,
  status text NOT NULL DEFAULT 'expected' CHECK (status IN ('expected', 'waiting', 'in_progress', 'discharged')),
  room_id uuid,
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
  FOREIGN KEY (clinic_id, staff_id) REFERENCES memberships
);
CREATE INDEX ON visits (clinic_id, date);
CREATE TRIGGER copy_clinic_id BEFORE INSERT ON visits FOR EACH ROW EXECUTE FUNCTION copy_clinic_id();
CALL track_changes('visits', 'visit');
