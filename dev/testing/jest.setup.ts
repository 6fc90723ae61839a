import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

// The default of 1 second is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
