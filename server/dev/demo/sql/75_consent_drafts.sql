-- Chart 10001 read the laser form before today's treatment. signConsentDraft signs this draft.
INSERT INTO consent_documents (customer_id, template_id, template_version, procedure_name, witness_staff_id, started_at, snapshot)
SELECT customers.id, template.id, template.version, procedure_name, staff.id, now - interval '40 minutes',
  jsonb_build_object(
    'title', template.title, 'required_checks', template.required_checks, 'template_version', template.version,
    'clinic_name', clinics.name, 'timezone', clinics.timezone, 'customer_name', customers.name, 'chart_no', chart_no,
    'procedure_name', procedure_name, 'witness_name', staff.display_name, 'latin_spellings', '{}'::jsonb,
    'blocks', (
      SELECT jsonb_agg(jsonb_build_object(
        'kind', CASE element[1] WHEN 'h2' THEN 'heading' WHEN 'li' THEN 'list_item' ELSE 'paragraph' END,
        'text', element[2], 'bold', false))
      FROM regexp_matches(template.body_html, '<(h2|p|li)>([^<]*)', 'g') AS element))
FROM demo
JOIN clinics ON clinics.id = demo.clinic_id
JOIN customers ON customers.clinic_id = demo.clinic_id AND chart_no = '10001'
JOIN consent_templates AS template ON template.clinic_id = demo.clinic_id AND title = 'Laser treatment consent'
JOIN staff ON auth_subject = 'priya'
CROSS JOIN (VALUES ('Laser toning')) AS treatment (procedure_name);
