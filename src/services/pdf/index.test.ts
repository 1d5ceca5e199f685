const mockOnLibraryLoad = jest.fn();

jest.mock('@cantoo/pdf-lib', () => mockOnLibraryLoad('pdf-lib'));
jest.mock('@cantoo/fontkit', () => mockOnLibraryLoad('fontkit'));

test('importing the service loads neither PDF library', async () => {
  await import('.');

  expect(mockOnLibraryLoad).not.toHaveBeenCalled();
});
