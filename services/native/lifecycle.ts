import { AppState } from 'react-native';
import type { LifecycleService } from '@/services/lifecycle';

// iOS reports "inactive" under a system prompt, such as the local-network one, while sockets stay open.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const nativeLifecycle: LifecycleService = {
  isForeground,
  subscribe: (listener) => {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
