import { act, screen } from '@testing-library/react-native';

import { api } from '.';
import { usePagedQuery } from './usePagedQuery';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildChartNote } from '../../../dev/testing/fixtures/chart';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

const ROUTE = 'GET /customers/1/notes';

function NoteBodies() {
  const query = usePagedQuery(api.endpoints.listChartNotes, { id: '1' });
  return (
    <>
      <Text>{query.items?.map(note => note.body).join('')}</Text>
      {Boolean(query.error) && <Text>Failed</Text>}
      <Button label="More" onPress={query.fetchNextPage} />
    </>
  );
}

/** Serves one note per letter, two to a page. The cursor is the page's last letter. */
function setLetters(backend: FakeBackend, letters: string) {
  backend.setResponder(ROUTE, ({ params }) => {
    const start = letters.indexOf(String(params.cursor)) + 1;
    const items = [...letters.slice(start, start + 2)].map(body =>
      buildChartNote({ body }),
    );
    return {
      body: {
        items,
        next_cursor: start + 2 < letters.length ? letters[start + 1] : null,
      },
    };
  });
}

async function renderFirstPage() {
  const backend = new FakeBackend();
  setLetters(backend, 'BCDE');
  const rendered = await renderWithApp(<NoteBodies />, { backend });
  await screen.findByText('BC');
  return rendered;
}

test('the next page follows the first', async () => {
  const { user } = await renderFirstPage();

  await user.press(screen.getByRole('button'));

  expect(await screen.findByText('BCDE')).toBeOnTheScreen();
});

test('a new first row leaves no gap between the loaded pages', async () => {
  const { backend, store, user } = await renderFirstPage();
  await user.press(screen.getByRole('button'));
  await screen.findByText('BCDE');

  setLetters(backend, 'ABCDE');
  await act(() => store.dispatch(api.util.invalidateTags(['chart_note'])));

  expect(await screen.findByText('ABCD')).toBeOnTheScreen();
});

test('a failed next page keeps the loaded rows', async () => {
  const { backend, user } = await renderFirstPage();
  backend.setResponder(ROUTE, () => 'timeout');

  await user.press(screen.getByRole('button'));

  await screen.findByText('Failed');
  expect(screen.getByText('BC')).toBeOnTheScreen();
});
