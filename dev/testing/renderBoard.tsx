import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FakeBackend } from './FakeBackend';
import { buildBoard } from './fixtures/board';
import { renderWithApp } from './renderWithApp';
import { TodayScreen } from '../../src/screens/Today';
import type { Profile, StreamEvent, Visit } from '../../src/services/api';
import { streamEventReceived } from '../../src/services/stream/eventStream';
import { clockUpdated } from '../../src/store/clockSlice';

const TABLET_WINDOW = { width: 820, height: 1180, scale: 2, fontScale: 1 };

interface BoardOptions {
  profile?: Profile;
  window?: Partial<typeof TABLET_WINDOW>;
}

/** Renders the Today screen, and resolves once `visits` have loaded. */
export async function renderBoard(
  visits: Visit[],
  { profile, window }: BoardOptions = {},
) {
  Dimensions.set({ window: { ...TABLET_WINDOW, ...window } });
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
