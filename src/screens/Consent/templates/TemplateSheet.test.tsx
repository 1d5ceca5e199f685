import { screen } from '@testing-library/react-native';

import { TemplateSheet } from './TemplateSheet';
import { buildConsentTemplate } from '../../../../dev/testing/fixtures/consent';
import { renderWithApp } from '../../../../dev/testing/renderWithApp';

test('an unreadable template says how to correct it', async () => {
  const template = buildConsentTemplate({ unreadable: true, blocks: [] });

  await renderWithApp(
    <TemplateSheet
      template={template}
      onEdit={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(
    screen.getByText(/Tap Edit to enter the text again/),
  ).toBeOnTheScreen();
});
