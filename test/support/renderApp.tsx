import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppRoot } from '../../src/launch/AppRoot';

/** A query can start another once React has rendered its result. No screen has a longer chain than this. */
const MAX_QUERY_CHAIN_LENGTH = 5;

const commitListeners = new Set();

afterEach(() => commitListeners.clear());

/** Runs the pending promises, query notifications and renders. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < MAX_QUERY_CHAIN_LENGTH; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Launches the app on `device`, with its real routes. */
export async function renderApp(device, initialUrl = '/', deviceLocales = ['en-GB']) {
  function AppWrapper({ children }) {
    return (
      <AppRoot createServices={async () => device.services} deviceLocales={deviceLocales}>
        <Profiler id="app" onRender={() => commitListeners.forEach((listener) => listener())}>
          {children}
        </Profiler>
      </AppRoot>
    );
  }
  await renderRouter('./src/app', { initialUrl, wrapper: AppWrapper });
  await flushUpdates();
}

export async function relaunchApp(device, initialUrl = '/') {
  await screen.unmount();
  await renderApp(device, initialUrl);
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);

/** Sends an accessibility click. Unlike `fireEvent.press`, it ignores `pointerEvents` and does not wait for a render. */
export function clickButton(name) {
  const button = screen.getByRole('button', { name });
  button.props.onClick({ nativeEvent: {}, currentTarget: button, target: button });
}

/** Presses twice before the app can react to the first press. */
export function doublePressButton(name) {
  return simulateEvent(() => {
    clickButton(name);
    clickButton(name);
  });
}

export async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Testing Library does not know Android's native switch, so it cannot find a switch by role. */
export async function setSwitch(name, value) {
  await fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await flushUpdates();
}

/** Runs an event that comes from outside the app. */
export async function simulateEvent(emitEvent) {
  await act(async () => emitEvent());
  await flushUpdates();
}

export const advanceTime = (device, durationMs) => simulateEvent(() => device.timer.advanceTime(durationMs));

/** Returns a function that tells whether any render since this call has shown `text`, however briefly. */
export function watchForText(text) {
  let wasShown = false;
  commitListeners.add(() => {
    wasShown ||= screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;
  });
  return () => wasShown;
}
