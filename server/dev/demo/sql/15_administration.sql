WITH requester AS (
  INSERT INTO staff (groupware_staff_id, display_name, email)
  VALUES ('ines', 'Inés Carvalho', 'ines@clinic.example') RETURNING id)
INSERT INTO access_requests (clinic_id, staff_id, role, note, requested_at)
SELECT clinic_id, requester.id, 'nurse', 'I start on Thursday and will cover the treatment rooms with Priya.', now - interval '2 hours'
FROM demo, requester;

INSERT INTO devices (clinic_id, device_code, label, status, requested_at)
SELECT clinic_id, device_code, label, status, now - age FROM demo, (VALUES
  ('K7QM-2XTD', 'Consult 2 iPad', 'pending', interval '25 minutes'),
  ('H4ZN-9CWB', 'Old reception tablet', 'revoked', interval '200 days')) AS device (device_code, label, status, age);
