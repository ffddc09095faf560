import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nativeKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, activateKeepAwakeAsync, deactivateKeepAwake],
  [false, deactivateKeepAwake, activateKeepAwakeAsync],
])('isEnabled %s passes the tag to the matching call only', (isEnabled, expectedCall, otherCall) => {
  nativeKeepAwake.setEnabled('uploads', isEnabled);

  expect(expectedCall).toHaveBeenCalledWith('uploads');
  expect(otherCall).not.toHaveBeenCalled();
});
