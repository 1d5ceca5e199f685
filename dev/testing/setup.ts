import '../../src/i18n/intlPolyfills';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Fake timers keep polling, cache expiry and animations from outliving a test.
jest.useFakeTimers({ now: new Date('2027-01-12T10:42:00-05:00') });
