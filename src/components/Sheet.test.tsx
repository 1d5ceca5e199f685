import { screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';

import { Sheet } from './Sheet';
import { Text } from './Text';
import { renderWithApp } from '../../dev/testing/renderWithApp';

const defaultWindow = Dimensions.get('window');

function renderSheet() {
  return renderWithApp(
    <Sheet
      title="Note"
      action={{ label: 'Save', onPress: jest.fn() }}
      onClose={jest.fn()}
    >
      <Text>Sheet content</Text>
    </Sheet>,
  );
}

beforeEach(() => Dimensions.set({ window: defaultWindow }));

test('pressing the action dismisses the keyboard', async () => {
  const { user } = await renderSheet();
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('a short window keeps the action and omits the footer', async () => {
  Dimensions.set({ window: { ...defaultWindow, width: 844, height: 390 } });

  await renderSheet();

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
