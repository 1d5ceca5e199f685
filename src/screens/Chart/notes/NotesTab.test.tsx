import { fireEvent, screen } from '@testing-library/react-native';

import { buildDraftKey, writeDraft } from './noteDrafts';
import { NotesTab } from './NotesTab';
import { FakeBackend } from '../../../../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../../../../dev/testing/fakeDeviceServices';
import {
  buildChartNote,
  CLINICIAN,
  setChartResponses,
} from '../../../../dev/testing/fixtures/chart';
import { buildCustomer } from '../../../../dev/testing/fixtures/customers';
import { buildProfile } from '../../../../dev/testing/fixtures/session';
import {
  createTestRuntime,
  renderWithApp,
} from '../../../../dev/testing/renderWithApp';

const customer = buildCustomer();
const NOTES_PATH = `/customers/${customer.id}/notes`;
const NOTE_PATH = `/notes/${buildChartNote().id}`;

async function renderNotes(note = buildChartNote(), profile = CLINICIAN) {
  const backend = new FakeBackend();
  const device = createFakeDeviceServices(backend);
  setChartResponses(backend, customer, [note]);
  const rendered = await renderWithApp(<NotesTab customerId={customer.id} />, {
    backend,
    device,
    profile,
  });
  await screen.findByText(note.body);
  return { ...rendered, device };
}

/** Renders a chart that lists buildChartNote(), with a draft of that note whose response was lost. */
async function renderUnconfirmedDraft(body: string) {
  const note = buildChartNote();
  const backend = new FakeBackend();
  const device = createFakeDeviceServices(backend);
  const options = { backend, device, profile: CLINICIAN };
  const { services } = await createTestRuntime(options);
  await writeDraft(
    services.encryptedStorage,
    buildDraftKey(CLINICIAN.staff_id, customer.id),
    { body, newNoteId: note.id },
  );
  setChartResponses(backend, customer, [note]);
  backend.setError(`POST ${NOTES_PATH}`, 409, 'already_exists');
  backend.setResponse(`GET ${NOTE_PATH}`, note);
  return renderWithApp(<NotesTab customerId={customer.id} />, options);
}

async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await fireEvent.press(buttons[buttons.length - 1]!);
}

async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

test.each([
  [
    'another author’s note',
    { author_id: '00000000-0000-4000-8000-000000000009' },
  ],
  ['a note past its edit period', { editable_until: '2027-01-12T15:00:00Z' }],
])('%s offers an addendum and no edit', async (_description, overrides) => {
  await renderNotes(buildChartNote(overrides));

  expect(
    screen.getByRole('button', { name: /^Add addendum/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});

test('a coordinator is told why there is no form', async () => {
  await renderNotes(buildChartNote(), buildProfile());

  expect(screen.getByText(/can read notes but not write/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('New note')).toBeNull();
});

test('a retry after a timeout repeats the same note and ID', async () => {
  const { backend } = await renderNotes();
  backend.setResponder(`POST ${NOTES_PATH}`, () => 'timeout');
  await typeText('New note', 'Left cheek.');
  await pressButton('Save note');

  await pressButton('Try again');

  await screen.findByText(/did not answer in time/);
  const [first, retry] = backend.getRequests(`POST ${NOTES_PATH}`);
  expect(first?.body).toMatchObject({ body: 'Left cheek.' });
  expect(retry?.body).toEqual(first?.body);
});

test('a saved note leaves no draft', async () => {
  const { backend, device } = await renderNotes();
  backend.setResponse(`POST ${NOTES_PATH}`, buildChartNote());
  await typeText('New note', 'Left cheek.');

  await pressButton('Save note');

  await screen.findByText('Note saved');
  expect(await device.keyValueStorage.getAllKeys()).not.toContainEqual(
    expect.stringMatching(/^draft\./),
  );
});

test('an edit that misses the edit period continues as an addendum', async () => {
  const { backend } = await renderNotes();
  backend.setError(`PUT ${NOTE_PATH}`, 409, 'note_edit_period_ended');
  await pressButton(/^Edit note/);
  await typeText('Note', 'Right cheek.');
  await pressButton('Save note');

  await pressButton('Use as addendum');

  expect(await screen.findByLabelText('Addendum')).toHaveDisplayValue(
    'Right cheek.',
  );
});

test('a restored draft that was already stored is cleared', async () => {
  await renderUnconfirmedDraft(buildChartNote().body);

  await screen.findByText('Note saved');

  expect(screen.getByLabelText('New note')).toHaveDisplayValue('');
});

test('a restored draft is saved with the ID of its first attempt', async () => {
  const { backend } = await renderUnconfirmedDraft('Healing well. No redness.');

  await pressButton('Save note');

  await screen.findByText(/already saved/);
  expect(backend.getRequests(`POST ${NOTES_PATH}`)[0]?.body).toMatchObject({
    id: buildChartNote().id,
  });
});

test('a restored draft past its note’s edit period continues as a new note', async () => {
  const { backend } = await renderUnconfirmedDraft('No redness.');
  backend.setError(`PUT ${NOTE_PATH}`, 409, 'note_edit_period_ended');
  await pressButton('Save note');
  await screen.findByText(/already saved/);
  await pressButton('Save note');
  backend.setResponse(`POST ${NOTES_PATH}`, buildChartNote());

  await pressButton('Use as new note');
  await pressButton('Save note');

  await screen.findByText('Note saved');
  expect(backend.getRequests(`POST ${NOTES_PATH}`)[1]?.body).toMatchObject({
    id: expect.not.stringMatching(buildChartNote().id),
    body: 'No redness.',
  });
});
