CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  procedure_type text NOT NULL,
  start_at timestamptz NOT NULL CHECK (isfinite(start_at)),
  duration_min int NOT NULL CHECK (duration_min BETWEEN 10 AND 480),
  status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'cancelled', 'no_show', 'arrived')),
  cancel_reason text,
  memo text,
  override_conflict boolean NOT NULL DEFAULT false,
  created_by uuid,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (clinic_id, id),
  FOREIGN KEY (clinic_id, customer_id) REFERENCES customers (clinic_id, id),
  FOREIGN KEY (clinic_id, staff_id) REFERENCES memberships,
  FOREIGN KEY (clinic_id, created_by) REFERENCES memberships
);
CREATE INDEX ON appointments (clinic_id, start_at) INCLUDE (staff_id, status);
CREATE INDEX ON appointments (customer_id, start_at);
CALL track_changes('appointments', 'appointment');

CREATE TABLE schedule_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  owner_staff_id uuid,
  kind text NOT NULL CHECK (kind IN ('clinic_event', 'director_absence', 'personal')),
  title text NOT NULL,
  start_at timestamptz NOT NULL CHECK (isfinite(start_at)),
  -- Exclusive: an all-day event ends at the midnight after its last day.
  end_at timestamptz NOT NULL CHECK (isfinite(end_at) AND end_at > start_at),
  all_day boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK (kind <> 'personal' OR owner_staff_id IS NOT NULL),
  FOREIGN KEY (clinic_id, owner_staff_id) REFERENCES memberships
);
CREATE INDEX ON schedule_events (clinic_id, end_at);
CALL track_changes('schedule_events', 'schedule_event');
