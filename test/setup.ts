import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// expo-router/testing-library installs Reanimated's mock, whose shared values lack the listener methods that ReanimatedSwipeable calls.
jest.mock('react-native-reanimated/mock', () => {
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  const { makeMutable } = jest.requireActual('react-native-reanimated');
  return { ...reanimatedMock, useSharedValue: (initialValue: unknown) => useState(() => makeMutable(initialValue))[0] };
});
