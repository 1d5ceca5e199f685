import { render, screen } from '@testing-library/react-native';

import { ConsentText } from './ConsentText';
import { buildStruckBlock } from '../../../dev/testing/fixtures/consent';

function renderStruckBlock() {
  return render(<ConsentText blocks={[buildStruckBlock()]} textScale={1} />);
}

test('struck text is shown with a line through it', async () => {
  await renderStruckBlock();

  expect(screen.getByText('do not')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('a screen reader is told which text is struck', async () => {
  await renderStruckBlock();

  expect(
    screen.getByLabelText('I (crossed out: do not) agree.'),
  ).toBeOnTheScreen();
});
