import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeService } from '@/services/uploadServices';

export const nativeKeepAwake: KeepAwakeService = {
  setEnabled: (tag, isEnabled) => {
    // Android rejects while the app has no activity, and then there is no window to keep on.
    (isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
