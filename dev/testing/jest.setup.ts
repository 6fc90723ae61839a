import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

// Milliseconds of fake time that `findBy` and `waitFor` may advance.
configure({ asyncUtilTimeout: 10_000 });

// Runs before the next test, after Testing Library has unmounted the previous one's tree.
beforeEach(() => jest.clearAllTimers());

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
