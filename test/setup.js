import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 10_000});

// The real provider renders nothing until the platform reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's version calls `jest.now()`, which logs an error in a frame that follows the last test.
global.requestAnimationFrame = callback => setTimeout(() => callback(Date.now()));
