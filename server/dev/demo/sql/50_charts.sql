-- Chart 10001 is a course of laser toning whose fourth treatment is under way.
CREATE TEMPORARY TABLE demo_course ON COMMIT DROP AS
SELECT demo.clinic_id, customers.id AS customer_id, staff.id AS staff_id, day_offset, body,
  CASE day_offset WHEN 0 THEN now - interval '6 minutes' ELSE (now::date + day_offset + clock_time)::timestamptz END AS written_at
FROM demo
JOIN customers ON customers.clinic_id = demo.clinic_id AND chart_no = '10001'
CROSS JOIN (VALUES
  (-56, time '11:02', 'hana', 'Melasma on both cheeks for about two years. Discussed options and agreed on a course of six treatments.'),
  (-28, '14:10', 'omar', 'Third treatment tolerated well.'),
  (0, NULL, 'hana', 'Fourth laser toning treatment, both cheeks. Pigment is visibly lighter than at the first visit. '
    'Mild redness, settled with cooling. Continue sunscreen daily and review in two weeks.')
) AS note (day_offset, clock_time, staff_login, body)
JOIN staff ON auth_subject = staff_login;

UPDATE customers SET birth_date = '1992-03-14', memo = 'Prefers morning appointments. Text rather than call.'
WHERE id IN (SELECT customer_id FROM demo_course);

INSERT INTO chart_notes (customer_id, author_id, body, created_at)
SELECT customer_id, staff_id, body, written_at FROM demo_course;

UPDATE chart_notes
SET body = body || ' No topical anaesthetic used because of the lidocaine allergy.', edited_at = created_at + interval '25 minutes'
WHERE body = 'Third treatment tolerated well.';

INSERT INTO procedure_records (customer_id, visit_id, name, detail, performed_by, performed_at, materials)
SELECT customer_id,
  (SELECT id FROM visits WHERE customer_id = demo_course.customer_id AND date = written_at::date AND status <> 'expected' LIMIT 1),
  'Laser toning', 'Q-switched Nd:YAG 1064 nm, 8 mm spot, 1.8 J/cm², three passes over both cheeks.',
  staff_id, written_at - interval '15 minutes',
  jsonb_build_array(
    jsonb_build_object('product', 'Cooling gel', 'lot', 'CG' || 2410 - day_offset, 'expires_on', written_at::date + 410, 'quantity', 15, 'unit', 'mL'),
    jsonb_build_object('product', 'Hydrogel recovery mask', 'lot', 'HM' || 7732 - day_offset, 'expires_on', written_at::date + 265, 'quantity', 1, 'unit', 'sheet'))
FROM demo_course;

INSERT INTO appointments (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min, override_conflict)
SELECT clinic_id, customer_id, staff_id, 'Follow-up', slot.start_at, 20,
  EXISTS (
    SELECT FROM schedule_events e
    WHERE e.kind <> 'personal' AND slot.start_at < e.end_at AND slot.start_at + interval '20 minutes' > e.start_at)
FROM demo_course,
  LATERAL (SELECT date_trunc('week', written_at) + interval '16 days 15:30' AS start_at) AS slot
WHERE day_offset = 0;

-- Every other finished visit gets a note, and a procedure record if it was a treatment.
CREATE TEMPORARY TABLE demo_records ON COMMIT DROP AS
SELECT v.id AS visit_id, v.customer_id, v.started_at, v.discharged_at, a.staff_id, wording.*
FROM visits v
JOIN appointments a ON a.id = v.appointment_id
JOIN (VALUES
  ('Consultation', 'Discussed concerns, treatment options, risks and costs. Will decide after reading the leaflet.', NULL, NULL, NULL, NULL),
  ('Follow-up', 'Healing as expected, with no sign of infection. Continue current care and return if anything changes.', NULL, NULL, NULL, NULL),
  ('Skin check', 'Full skin check with dermoscopy. No suspicious lesions. Repeat in twelve months.', NULL, NULL, NULL, NULL),
  ('Laser toning', 'Tolerated well. Mild redness, settled with cooling. Advised daily sunscreen.',
    'Nd:YAG 1064 nm, full face, two passes.', 'Cooling gel', 15, 'mL'),
  ('Chemical peel', 'Even frosting, neutralised on time. Advised no exfoliation for one week.',
    'Full face, three minutes.', 'Glycolic acid 35%', 2.5, 'mL'),
  ('Dermal filler', 'Symmetrical result with normal capillary refill. Aftercare leaflet given.',
    'Nasolabial folds, 0.5 mL each side, 25G cannula.', 'Hyaluronic acid filler, plain', 1, 'mL'),
  ('Mole removal', 'Excised with a 2 mm margin and sent for histology. Sutures out in ten days.',
    'Elliptical excision, upper back, three sutures.', 'Nylon suture 4-0', 1, 'pack'),
  ('Suture removal', 'Wound is clean and closed. Advised silicone gel for eight weeks.',
    'Three sutures removed.', 'Adhesive skin strips', 3, 'strips')
) AS wording (procedure_type, body, detail, product, quantity, unit) ON wording.procedure_type = a.procedure_type
WHERE v.status = 'discharged' AND v.customer_id NOT IN (SELECT customer_id FROM demo_course);

INSERT INTO chart_notes (customer_id, author_id, body, created_at)
SELECT customer_id, staff_id, body, discharged_at FROM demo_records;

INSERT INTO procedure_records (customer_id, visit_id, name, detail, performed_by, performed_at, materials)
SELECT customer_id, visit_id, procedure_type, detail, staff_id, started_at,
  jsonb_build_array(jsonb_build_object(
    'product', product, 'lot', 'L' || to_char(started_at, 'IYIW'), 'expires_on', started_at::date + 400, 'quantity', quantity, 'unit', unit))
FROM demo_records WHERE product IS NOT NULL;

INSERT INTO chart_notes (customer_id, author_id, body, addendum_to_id, created_at)
SELECT customer_id, author_id, 'Histology: benign compound naevus, fully excised. Customer informed by phone.', id, created_at + interval '7 days'
FROM chart_notes
WHERE body LIKE '%sent for histology%' AND created_at + interval '7 days' < (SELECT now FROM demo);
