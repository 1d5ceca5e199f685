import { screen } from '@testing-library/react-native';

import { EventEditor } from './EventEditor';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildScheduleEvent } from '../../../dev/testing/fixtures/appointments';
import { renderWithApp } from '../../../dev/testing/renderWithApp';

test('a reload shows the other writer’s value of an edited field', async () => {
  const event = buildScheduleEvent();
  const eventPath = `/schedule-events/${event.id}`;
  const backend = new FakeBackend();
  backend.setError(`PUT ${eventPath}`, 409, 'stale');
  backend.setResponse(`GET ${eventPath}`, { ...event, title: 'Conference' });
  const { user } = await renderWithApp(
    <EventEditor
      event={event}
      initialKind="personal"
      initialDate="2027-01-27"
      onSaved={jest.fn()}
      onClose={jest.fn()}
    />,
    { backend },
  );
  await user.type(screen.getByLabelText('Title'), ' day');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await user.press(await screen.findByRole('button', { name: 'Reload' }));

  expect(await screen.findByText(/Title: Conference/)).toBeOnTheScreen();
});
