CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The groupware's permanent identifier; NULL until the first sign-in.
  auth_subject text UNIQUE,
  groupware_staff_id text NOT NULL,
  display_name text NOT NULL,
  email text,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON staff (lower(groupware_staff_id));
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON staff FOR EACH ROW EXECUTE FUNCTION set_updated_at();

CREATE TABLE clinics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE DEFAULT upper(left(gen_random_uuid()::text, 8)),
  name text NOT NULL CHECK (btrim(name) <> ''),
  -- The conversion raises an error for a time zone that PostgreSQL does not know.
  timezone text NOT NULL CHECK (timestamptz '2000-01-01Z' AT TIME ZONE timezone IS NOT NULL),
  director_staff_id uuid,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CALL track_changes('clinics', 'clinic');

CREATE TABLE memberships (
  staff_id uuid NOT NULL REFERENCES staff,
  clinic_id uuid NOT NULL REFERENCES clinics,
  role text NOT NULL CHECK (role IN ('admin', 'clinician', 'coordinator', 'nurse')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'active', 'revoked')),
  pin_hash text,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (clinic_id, staff_id)
);
CALL track_changes('memberships', 'membership');

ALTER TABLE clinics ADD FOREIGN KEY (id, director_staff_id) REFERENCES memberships DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  name text NOT NULL CHECK (btrim(name) <> ''),
  kind text NOT NULL CHECK (kind IN ('reception', 'waiting', 'consult', 'treatment', 'recovery')),
  sort int NOT NULL DEFAULT 0,
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (clinic_id, id)
);
CALL track_changes('rooms', 'room');

CREATE TABLE procedure_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  name text NOT NULL CHECK (btrim(name) <> ''),
  default_duration_min int NOT NULL CHECK (default_duration_min BETWEEN 10 AND 480),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX procedure_types_name_key ON procedure_types (clinic_id, lower(name));
CALL track_changes('procedure_types', 'procedure_type');

-- One row per open interval, in the clinic's time zone. A weekday without rows is closed.
CREATE TABLE opening_hours (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  iso_weekday int NOT NULL CHECK (iso_weekday BETWEEN 1 AND 7),
  opens_at time NOT NULL,
  closes_at time NOT NULL CHECK (closes_at > opens_at),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (clinic_id, iso_weekday, opens_at)
);
CALL track_changes('opening_hours', 'opening_hours');
