import { screen } from '@testing-library/react-native';

import { VoidConsentDialog } from './VoidConsentDialog';
import { buildConsentSummary } from '../../../../dev/testing/fixtures/consent';
import { renderWithApp } from '../../../../dev/testing/renderWithApp';

test('cancelling asks before discarding a typed reason', async () => {
  const onClose = jest.fn();
  const { user } = await renderWithApp(
    <VoidConsentDialog summary={buildConsentSummary()} onClose={onClose} />,
  );
  await user.type(screen.getByLabelText('Reason'), 'Wrong form');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
