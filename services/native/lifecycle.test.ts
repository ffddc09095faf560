import { AppState } from 'react-native';
import { nativeLifecycle } from './lifecycle';

function listReportedStates(appStates: string[]) {
  const listener = jest.fn();
  AppState.currentState = 'active';
  nativeLifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  for (const appState of appStates) {
    AppState.currentState = appState;
    emitChange(appState);
  }
  return listener.mock.calls.flat();
}

test('a system prompt does not count as the background', () => {
  expect(listReportedStates(['inactive', 'active'])).toEqual([]);
});

test('leaving and returning are each reported once', () => {
  expect(listReportedStates(['inactive', 'background', 'active'])).toEqual([false, true]);
});
