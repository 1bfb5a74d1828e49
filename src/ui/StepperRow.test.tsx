import { AccessibilityInfo } from 'react-native';

import { pressButton, renderApp } from '../../test/support/renderApp';
import { createTestDevice } from '../../test/support/testDevice';

beforeEach(async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await renderApp(await createTestDevice(), '/settings');
});

test('the initial value is not announced', () => {
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a step announces only the new value', async () => {
  await pressButton('Increase: Speech rate');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['110%']]);
});
