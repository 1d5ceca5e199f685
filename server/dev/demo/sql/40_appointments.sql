-- Every day but today, from 45 days back to 45 days ahead. Distant days are less full.
WITH slot AS MATERIALIZED (
  SELECT clinic_id, staff.id AS staff_id, day_offset, start_at, random() AS fill_roll, random() AS status_roll,
    (10001 + floor(random() * 300))::text AS chart_no, floor(random() * 8) AS procedure_index
  FROM demo
  CROSS JOIN generate_series(-45, 45) AS day_offset
  JOIN opening_hours USING (clinic_id)
  JOIN staff ON auth_subject IN ('hana', 'omar', 'priya')
  CROSS JOIN generate_series(
    (now::date + day_offset + opens_at)::timestamptz,
    (now::date + day_offset + closes_at)::timestamptz - interval '1 hour', '1 hour') AS start_at
  WHERE day_offset <> 0 AND iso_weekday = extract(isodow FROM now::date + day_offset)
)
INSERT INTO appointments (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min, status, cancel_reason)
SELECT clinic_id, customers.id, staff_id, procedure_type.name, start_at, procedure_type.default_duration_min,
  CASE
    WHEN status_roll < 0.05 THEN 'cancelled'
    WHEN day_offset > 0 THEN 'booked'
    WHEN status_roll < 0.09 THEN 'no_show'
    ELSE 'arrived'
  END,
  CASE WHEN status_roll < 0.05 THEN 'Customer is unwell' END
FROM slot
JOIN customers USING (clinic_id, chart_no)
CROSS JOIN LATERAL (
  SELECT name, default_duration_min FROM procedure_types ORDER BY name OFFSET procedure_index LIMIT 1) AS procedure_type
WHERE fill_roll < 0.8 - greatest(day_offset, 0) * 0.016
  AND NOT EXISTS (
    SELECT FROM schedule_events e
    WHERE slot.start_at < e.end_at AND slot.start_at + interval '1 hour' > e.start_at
      AND (e.kind <> 'personal' OR e.owner_staff_id = slot.staff_id));
