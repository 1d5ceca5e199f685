INSERT INTO consent_templates (clinic_id, title, body_html, required_checks, active)
SELECT clinic_id, template.* FROM demo, (VALUES
  ('Laser treatment consent',
   '<h2>What the treatment involves</h2>'
   '<p>A clinician passes a laser over the skin to break up pigment. It takes about 30 minutes, and most people need several treatments.</p>'
   '<h2>Possible side effects</h2>'
   '<ul><li>Redness and warmth for a few hours</li><li>Skin that turns darker or lighter for some weeks</li><li>Rarely, blisters or scarring</li></ul>'
   '<h2>Your choice</h2>'
   '<p>You can ask questions at any time, and you can change your mind before or during the treatment.</p>',
   ARRAY['I have read this form and my questions have been answered.', 'I understand the possible side effects.'], true),
  ('Minor surgery consent',
   '<p>This form records that [Customer name] agrees to the following procedure: [Procedure].</p>'
   '<h2>What will happen</h2>'
   '<p>The area is cleaned and numbed with a local anaesthetic. The clinician removes the lesion and may close the skin with stitches. Removed tissue may be sent to a laboratory.</p>'
   '<h2>Risks</h2>'
   '<ul><li>Bleeding, bruising or infection</li><li>A permanent scar</li><li>Numbness near the wound</li><li>The lesion may return, or need more surgery</li></ul>'
   '<p><strong>Tell us before the procedure if you take blood thinners or have reacted to an anaesthetic.</strong></p>'
   '<h2>Afterwards</h2>'
   '<p>Keep the wound dry for 48 hours. Call the clinic if it becomes hot, swollen or more painful.</p>',
   ARRAY['The risks and the alternatives have been explained to me.', 'I have told the clinic about my medicines and allergies.',
     'I agree to a local anaesthetic.'], true),
  ('Clinical photography consent',
   '<p>We would like to photograph the area that is treated during [Procedure], to follow its progress.</p>'
   '<ul><li>Photos are kept in the chart of [Customer name].</li><li>Only clinic staff can see them.</li><li>They are never published.</li></ul>',
   ARRAY['I agree to photos being kept in my chart.'], true),
  ('Chemical peel consent (previous form)',
   '<p>A solution is applied to the skin to remove its outer layer. Redness and peeling last for up to ten days.</p>',
   ARRAY['I will avoid the sun for two weeks.'], false)) AS template;
