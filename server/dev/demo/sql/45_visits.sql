-- A trigger has checked in each past appointment that is arrived.
UPDATE visits v
SET status = 'discharged',
  checked_in_at = a.start_at - (3 + random() * 12) * interval '1 minute',
  started_at = a.start_at,
  discharged_at = a.start_at + a.duration_min * interval '1 minute'
FROM appointments a WHERE a.id = v.appointment_id AND v.status = 'waiting';

-- A day under way, whatever the hour. Offsets are minutes from now, or for start_at from the last
-- quarter hour. Near midnight they shrink, so that every time stays within the day.
CREATE FUNCTION pg_temp.add_minutes(origin timestamptz, minutes int) RETURNS timestamptz LANGUAGE sql STRICT AS $$
  SELECT origin + minutes * least(interval '1 minute', CASE
    WHEN minutes < 0 THEN (origin - origin::date::timestamptz) / 120
    ELSE ((origin::date + 1)::timestamptz - origin) / 420 END)
$$;

CREATE TEMPORARY TABLE demo_visits ON COMMIT DROP AS
SELECT demo.clinic_id, now::date AS date, customers.id AS customer_id, staff.id AS staff_id, rooms.id AS room_id,
  procedure_type, default_duration_min,
  CASE WHEN start_offset IS NOT NULL THEN gen_random_uuid() END AS appointment_id,
  pg_temp.add_minutes(date_bin('15 minutes', now, now::date::timestamptz), start_offset) AS start_at,
  pg_temp.add_minutes(now, check_in_offset) AS checked_in_at,
  pg_temp.add_minutes(now, treatment_offset) AS started_at,
  pg_temp.add_minutes(now, discharge_offset) AS discharged_at
FROM demo
CROSS JOIN (VALUES
  ('10016', 'omar', 'Follow-up', NULL, -90, -106, -100, -81),
  ('10015', 'hana', 'Skin check', NULL, -90, -109, -100, -69),
  ('10014', 'priya', 'Consultation', NULL, -60, -84, -70, -39),
  ('10013', 'priya', 'Suture removal', NULL, -90, -107, -101, -85),
  ('10012', 'omar', 'Mole removal', NULL, -60, -76, -65, -30),
  ('10011', 'hana', 'Consultation', NULL, -60, -74, -64, -36),
  ('10001', 'hana', 'Laser toning', 'Treatment 2', -30, -44, -32, NULL),
  ('10006', 'omar', 'Consultation', 'Consult 1', -15, -22, -14, NULL),
  ('10003', 'hana', 'Dermal filler', 'Lounge', -15, -24, NULL, NULL),
  ('10004', 'omar', 'Mole removal', 'Treatment 1', 0, -11, NULL, NULL),
  ('10007', NULL, 'Skin check', 'Reception', NULL, -2, NULL, NULL),
  ('10002', 'priya', 'Consultation', NULL, 0, NULL, NULL, NULL),
  ('10005', 'omar', 'Laser toning', NULL, 30, NULL, NULL, NULL),
  ('10008', 'priya', 'Suture removal', NULL, 45, NULL, NULL, NULL),
  ('10009', 'hana', 'Chemical peel', NULL, 45, NULL, NULL, NULL),
  ('10010', 'hana', 'Consultation', NULL, 90, NULL, NULL, NULL),
  ('10017', 'omar', 'Follow-up', NULL, 90, NULL, NULL, NULL),
  ('10018', 'hana', 'Skin check', NULL, 180, NULL, NULL, NULL),
  ('10019', 'omar', 'Dermal filler', NULL, 180, NULL, NULL, NULL),
  ('10020', 'priya', 'Chemical peel', NULL, 210, NULL, NULL, NULL),
  ('10021', 'omar', 'Mole removal', NULL, 240, NULL, NULL, NULL),
  ('10022', 'priya', 'Suture removal', NULL, 285, NULL, NULL, NULL),
  ('10023', 'omar', 'Laser toning', NULL, 300, NULL, NULL, NULL),
  ('10024', 'hana', 'Consultation', NULL, 360, NULL, NULL, NULL),
  ('10025', 'omar', 'Follow-up', NULL, 390, NULL, NULL, NULL)
) AS visit (chart_no, staff_login, procedure_type, room_name, start_offset, check_in_offset, treatment_offset, discharge_offset)
JOIN customers USING (clinic_id, chart_no)
JOIN procedure_types ON procedure_types.clinic_id = demo.clinic_id AND procedure_types.name = procedure_type
LEFT JOIN staff ON auth_subject = staff_login
LEFT JOIN rooms ON rooms.clinic_id = demo.clinic_id AND rooms.name = room_name;

INSERT INTO appointments (id, clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min, override_conflict)
SELECT appointment_id, clinic_id, customer_id, staff_id, procedure_type, start_at, default_duration_min,
  EXISTS (
    SELECT FROM schedule_events e
    WHERE e.kind <> 'personal' AND v.start_at < e.end_at AND v.start_at + default_duration_min * interval '1 minute' > e.start_at)
FROM demo_visits v WHERE appointment_id IS NOT NULL;

INSERT INTO visits (appointment_id, customer_id, date, status, room_id, procedure_type, checked_in_at, started_at, discharged_at)
SELECT appointment_id, customer_id, date,
  CASE WHEN discharged_at IS NOT NULL THEN 'discharged' WHEN started_at IS NOT NULL THEN 'in_progress' ELSE 'waiting' END,
  room_id, CASE WHEN appointment_id IS NULL THEN procedure_type END, checked_in_at, started_at, discharged_at
FROM demo_visits WHERE checked_in_at IS NOT NULL;
