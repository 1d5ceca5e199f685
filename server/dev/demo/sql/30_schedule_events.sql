INSERT INTO schedule_events (clinic_id, owner_staff_id, kind, title, start_at, end_at, all_day)
SELECT clinic_id, (SELECT id FROM staff WHERE auth_subject = owner), kind, title,
  now::date + day_offset + starts_at::time, now::date + day_offset + ends_at::time, starts_at = '00:00'
FROM demo, (VALUES
  (0, '12:30', '13:30', 'clinic_event', 'Laser safety training', NULL),
  (0, '14:00', '16:00', 'director_absence', 'Hospital surgery', 'hana'),
  (0, '17:00', '18:00', 'personal', 'Leaves early', 'priya'),
  (-11, '00:00', '24:00', 'clinic_event', 'Deep clean', NULL),
  (2, '00:00', '24:00', 'director_absence', 'Dermatology conference', 'hana'),
  (3, '12:30', '13:30', 'personal', 'Dentist', 'omar'),
  (6, '09:00', '10:00', 'personal', 'Supplier meeting', 'dana'),
  (9, '16:00', '18:00', 'clinic_event', 'Open house', NULL),
  (15, '14:00', '16:00', 'director_absence', 'Hospital surgery', 'hana')
) AS event (day_offset, starts_at, ends_at, kind, title, owner);
