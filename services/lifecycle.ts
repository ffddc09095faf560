export interface LifecycleService {
  isForeground: () => boolean;
  /** Returns the function that removes `listener`. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}
