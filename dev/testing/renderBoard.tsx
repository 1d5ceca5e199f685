import { act, screen, within } from '@testing-library/react-native';

import { FakeBackend } from './FakeBackend';
import { buildBoard } from './fixtures/board';
import { renderWithApp } from './renderWithApp';
import { TodayScreen } from '../../src/screens/Today';
import type { Profile, StreamEvent, Visit } from '../../src/services/api';
import { streamEventReceived } from '../../src/services/stream/eventStream';
import { clockUpdated } from '../../src/store/clockSlice';

/** Renders the Today screen, and resolves once `visits` have loaded. */
export async function renderBoard(visits: Visit[], profile?: Profile) {
  const backend = new FakeBackend();
  backend.setResponse('GET /board', buildBoard(visits));
  backend.setResponse('GET /staff', []);
  const runtime = await renderWithApp(<TodayScreen />, { backend, profile });
  await screen.findByLabelText('Expected');
  return {
    ...runtime,
    receiveEvent: (event: StreamEvent) =>
      act(() => runtime.store.dispatch(streamEventReceived(event))),
    setClock: (now: string) =>
      act(() =>
        runtime.store.dispatch(
          clockUpdated({ deviceTime: Date.parse(now), offsetMs: 0 }),
        ),
      ),
  };
}

/** Queries within the column or room that has `name`. */
export function withinRegion(name: string) {
  return within(screen.getByLabelText(name));
}
