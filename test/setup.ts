import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router/testing-library installs Reanimated's mock, whose shared values lack the methods that Swipeable calls.
jest.mock('react-native-reanimated/mock', () => {
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  const { configureReanimatedLogger, makeMutable } = jest.requireActual('react-native-reanimated');
  // The mock runs animated styles during render, which strict mode reports.
  configureReanimatedLogger({ strict: false });
  return { ...reanimatedMock, useSharedValue: (initialValue: unknown) => useState(() => makeMutable(initialValue))[0] };
});
