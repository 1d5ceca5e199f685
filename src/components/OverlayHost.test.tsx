import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { showToast } from '../store/toastSlice';

function EditorButton({ isDirty }: { isDirty: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Edit" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Note" isDirty={isDirty} onClose={() => setIsOpen(false)}>
          <Text>Sheet content</Text>
        </Sheet>
      )}
    </>
  );
}

async function openSheet({ isDirty = false } = {}) {
  const { user } = await renderWithApp(
    <OverlayHost>
      <EditorButton isDirty={isDirty} />
    </OverlayHost>,
  );
  await user.press(screen.getByRole('button', { name: 'Edit' }));
  return user;
}

test('an open sheet hides the screen from screen readers', async () => {
  await openSheet();

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the toast', async () => {
  const { user, store } = await renderWithApp(<EditorButton isDirty={false} />);
  await act(() => store.dispatch(showToast({ message: 'Saved' })));

  await user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(store.getState().toast.current).toBeNull();
});

test('closing the sheet exposes the screen again', async () => {
  const user = await openSheet();

  await user.press(screen.getByRole('button', { name: /^Close/ }));

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('a dialog hides the sheet under it from screen readers', async () => {
  const user = await openSheet({ isDirty: true });

  await user.press(screen.getByRole('button', { name: /^Close/ }));

  expect(screen.getByRole('heading', { name: /^Discard/ })).toBeOnTheScreen();
  expect(screen.queryByText('Sheet content')).toBeNull();
});
