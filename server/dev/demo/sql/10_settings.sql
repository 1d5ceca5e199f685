SELECT setseed(0.42);

INSERT INTO rooms (clinic_id, sort, name, kind)
SELECT clinic_id, room.* FROM demo, (VALUES
  (1, 'Reception', 'reception'), (2, 'Lounge', 'waiting'), (3, 'Consult 1', 'consult'), (4, 'Consult 2', 'consult'),
  (5, 'Treatment 1', 'treatment'), (6, 'Treatment 2', 'treatment'), (7, 'Treatment 3', 'treatment'),
  (8, 'Recovery 1', 'recovery'), (9, 'Recovery 2', 'recovery')) AS room;

INSERT INTO procedure_types (clinic_id, name, default_duration_min)
SELECT clinic_id, procedure_type.* FROM demo, (VALUES
  ('Consultation', 30), ('Follow-up', 15), ('Skin check', 30), ('Laser toning', 60), ('Chemical peel', 45),
  ('Dermal filler', 45), ('Mole removal', 30), ('Suture removal', 15)) AS procedure_type;

INSERT INTO opening_hours (clinic_id, iso_weekday, opens_at, closes_at)
SELECT clinic_id, iso_weekday, '09:00', CASE iso_weekday WHEN 6 THEN time '14:00' ELSE time '18:00' END
FROM demo, generate_series(1, 6) AS iso_weekday;
