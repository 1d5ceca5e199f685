INSERT INTO customers (clinic_id, chart_no, name, birth_date, sex, phone, alerts)
SELECT clinic_id,
  (10001 + index)::text,
  given_names[index % 30 + 1] || ' ' || family_names[(index % 30 + index / 30 * 7) % 30 + 1],
  date '1955-01-01' + (random() * 18000)::int,
  CASE index % 2 WHEN 0 THEN 'female' ELSE 'male' END,
  '(201) 555-' || lpad((index * 7919 % 10000)::text, 4, '0'),
  CASE
    WHEN index % 18 = 0 THEN ARRAY['Allergy: lidocaine']
    WHEN index % 23 = 2 THEN ARRAY['Allergy: latex', 'Takes warfarin']
    WHEN index % 7 <> 3 THEN '{}'::text[]
  END
FROM demo, generate_series(0, 299) AS index,
  string_to_array('Minji Marcus Elena Noah Sofía Daniel Amara Tomás Grace Idris Hannah Yusuf Chloé Ravi Lena '
    'Owen Aiko Ben Zoé Mateo Łucja Jonas Nadia Kofi Isla Victor Mei Emeka Freya Arjun', ' ') AS given_names,
  string_to_array('Kim Webb Petrova Fischer Álvarez Reyes Diallo Novak Liu Bello Brooks Demir Martin Menon Hoffmann '
    'Price Tanaka Carter Hébert Rossi Żak Lindqvist Rahman Mensah O’Connor Nguyen Chen Adeyemi Larsen Patel', ' ') AS family_names;
