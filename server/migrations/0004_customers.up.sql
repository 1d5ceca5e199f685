CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  chart_no text NOT NULL,
  name text NOT NULL CHECK (btrim(name) <> ''),
  birth_date date CHECK (isfinite(birth_date)),
  sex text NOT NULL DEFAULT 'unknown' CHECK (sex IN ('female', 'male', 'other', 'unknown')),
  phone text,
  memo text,
  -- Allergies and other risks. NULL means not asked; an empty array means none known.
  alerts text[],
  external_id text,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (clinic_id, chart_no),
  UNIQUE (clinic_id, id)
);
CALL track_changes('customers', 'customer');

CREATE TABLE chart_number_counters (
  clinic_id uuid PRIMARY KEY REFERENCES clinics,
  last_number bigint NOT NULL
);

-- The DW prefix keeps automatic numbers apart from those that the desktop program assigns later.
-- The loop skips any that an import has already taken.
CREATE FUNCTION assign_chart_no() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  LOOP
    INSERT INTO chart_number_counters AS counter VALUES (NEW.clinic_id, 1001)
    ON CONFLICT (clinic_id) DO UPDATE SET last_number = counter.last_number + 1
    RETURNING 'DW' || last_number INTO NEW.chart_no;
    EXIT WHEN NOT EXISTS (SELECT FROM customers WHERE clinic_id = NEW.clinic_id AND chart_no = NEW.chart_no);
  END LOOP;
  RETURN NEW;
END $$;
CREATE TRIGGER assign_chart_no BEFORE INSERT ON customers
  FOR EACH ROW WHEN (NEW.chart_no IS NULL) EXECUTE FUNCTION assign_chart_no();

-- Fills clinic_id in the tables where the desktop program supplies only customer_id.
CREATE FUNCTION copy_clinic_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.clinic_id := coalesce(NEW.clinic_id, (SELECT clinic_id FROM customers WHERE id = NEW.customer_id));
  RETURN NEW;
END $$;
