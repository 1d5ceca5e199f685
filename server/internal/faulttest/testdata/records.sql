-- Inserts one record of each kind, and selects the placeholder that stands for it in requests.
WITH
  colleague AS (INSERT INTO staff (groupware_staff_id, display_name) VALUES ('ines', 'Inés Prado') RETURNING id),
  applicant AS (INSERT INTO staff (groupware_staff_id, display_name) VALUES ('noor', 'Noor Aziz') RETURNING id),
  member AS (
    INSERT INTO memberships (clinic_id, staff_id, role, status)
    SELECT @clinic_id, id, 'nurse', 'active' FROM colleague RETURNING staff_id AS id, updated_at),
  pending_membership AS (
    INSERT INTO memberships (clinic_id, staff_id, role) VALUES (@clinic_id, @user_id, 'admin') ON CONFLICT DO NOTHING),
  -- An upload names a photographer who has had a session on the device.
  member_session AS (
    INSERT INTO sessions (clinic_id, device_id, staff_id, refreshed_at)
    SELECT @clinic_id, devices.id, colleague.id, now() FROM devices, colleague WHERE clinic_id = @clinic_id),
  access_request AS (
    INSERT INTO access_requests (clinic_id, staff_id, role) SELECT @clinic_id, id, 'nurse' FROM applicant RETURNING *),
  device AS (INSERT INTO devices (clinic_id, device_code, label) VALUES (@clinic_id, @new_device_code, 'New tablet') RETURNING *),
  room AS (INSERT INTO rooms (clinic_id, name, kind) VALUES (@clinic_id, 'Room 1', 'treatment') RETURNING *),
  procedure_type AS (INSERT INTO procedure_types (clinic_id, name, default_duration_min) VALUES (@clinic_id, 'Peel', 30) RETURNING *),
  opening_interval AS (INSERT INTO opening_hours (clinic_id, iso_weekday, opens_at, closes_at) VALUES (@clinic_id, 1, '09:00', '18:00')),
  customer AS (INSERT INTO customers (clinic_id, name, phone) VALUES (@clinic_id, 'Mira Holt', '555 0100') RETURNING *),
  appointment AS (
    INSERT INTO appointments (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min)
    SELECT @clinic_id, customer.id, member.id, 'Peel', now() + interval '1 day', 30 FROM customer, member RETURNING *),
  event AS (
    INSERT INTO schedule_events (clinic_id, kind, title, start_at, end_at)
    VALUES (@clinic_id, 'clinic_event', 'Training', now(), now() + interval '1 hour') RETURNING *),
  visit AS (
    INSERT INTO visits (clinic_id, customer_id, date, status)
    SELECT @clinic_id, id, @today::text::date, 'in_progress' FROM customer RETURNING *),
  note AS (
    INSERT INTO chart_notes (clinic_id, customer_id, author_id, body) SELECT @clinic_id, id, @user_id, 'Healing well' FROM customer RETURNING *),
  procedure_record AS (
    INSERT INTO procedure_records (clinic_id, customer_id, name, performed_by, attachment_keys)
    SELECT @clinic_id, customer.id, 'Peel', member.id, '{sample.jpg}' FROM customer, member RETURNING *),
  photo AS (
    INSERT INTO photos (clinic_id, customer_id, kind, object_key, thumb_key, uploaded_by)
    SELECT @clinic_id, customer.id, 'progress', 'sample.jpg', 'sample.jpg', member.id FROM customer, member RETURNING *),
  -- Keeps the shared file referenced after a test deletes the photo above.
  other_photo AS (
    INSERT INTO photos (clinic_id, customer_id, kind, object_key, thumb_key, uploaded_by)
    SELECT @clinic_id, customer.id, 'progress', 'sample.jpg', 'sample.jpg', member.id FROM customer, member),
  template AS (
    INSERT INTO consent_templates (clinic_id, title, body_html, required_checks)
    VALUES (@clinic_id, 'Peel consent', '<p>I agree.</p>', '{Read}') RETURNING *),
  draft AS (
    INSERT INTO consent_documents
      (clinic_id, customer_id, template_id, template_version, procedure_name, witness_staff_id, snapshot, device_id, started_at)
    SELECT @clinic_id, customer.id, template.id, 1, 'Peel', @user_id, '{"required_checks": ["Read"]}', devices.id, now()
    FROM customer, template, devices WHERE devices.clinic_id = @clinic_id RETURNING *),
  consent AS (
    INSERT INTO consent_documents
      (clinic_id, customer_id, template_id, template_version, procedure_name, witness_staff_id, status, signed_at, pdf_key)
    SELECT @clinic_id, customer.id, template.id, 1, 'Peel', @user_id, 'signed', now(), 'sample.pdf' FROM customer, template RETURNING *)
SELECT '$member' AS placeholder, id::text, updated_at FROM member
UNION ALL SELECT '$access_request', id::text, updated_at FROM access_request
UNION ALL SELECT '$device', id::text, updated_at FROM device
UNION ALL SELECT '$room', id::text, updated_at FROM room
UNION ALL SELECT '$procedure_type', id::text, updated_at FROM procedure_type
UNION ALL SELECT '$customer', id::text, updated_at FROM customer
UNION ALL SELECT '$appointment', id::text, updated_at FROM appointment
UNION ALL SELECT '$event', id::text, updated_at FROM event
UNION ALL SELECT '$visit', id::text, updated_at FROM visit
UNION ALL SELECT '$note', id::text, updated_at FROM note
UNION ALL SELECT '$procedure_record', id::text, updated_at FROM procedure_record
UNION ALL SELECT '$photo', id::text, updated_at FROM photo
UNION ALL SELECT '$template', id::text, updated_at FROM template
UNION ALL SELECT '$draft', id::text, updated_at FROM draft
UNION ALL SELECT '$consent', id::text, updated_at FROM consent
