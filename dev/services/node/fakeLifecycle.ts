import type { LifecycleService } from '@/services/lifecycle';

interface FakeLifecycle extends LifecycleService {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (value) => {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
