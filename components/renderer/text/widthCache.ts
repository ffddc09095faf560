/** Widths in em by cache key. They depend on the font and the text only, so every layer shares them. */
const widths = new Map<string, number>();
/** The keys that a mounted probe is measuring. */
const pendingKeys = new Set<string>();
const listeners = new Set<() => void>();

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

export function getCachedWidth(cacheKey: string): number | undefined {
  return widths.get(cacheKey);
}

export function storeWidth(cacheKey: string, width: number): void {
  widths.set(cacheKey, width);
  pendingKeys.delete(cacheKey);
  notifyListeners();
}

interface WidthRequest {
  /** The keys that the caller has to measure. The others are measured already, or by another caller. */
  ownKeys: string[];
  cancel: () => void;
}

/** Calls `onSettled` once, when each of `cacheKeys` is measured, or was given up by the caller that owned it. */
export function requestWidths(cacheKeys: string[], onSettled: () => void): WidthRequest {
  const ownKeys = cacheKeys.filter((key) => !widths.has(key) && !pendingKeys.has(key));
  ownKeys.forEach((key) => pendingKeys.add(key));

  function checkSettled(): void {
    if (cacheKeys.some((key) => pendingKeys.has(key))) return;
    listeners.delete(checkSettled);
    onSettled();
  }
  listeners.add(checkSettled);
  checkSettled();

  return {
    ownKeys,
    cancel: () => {
      listeners.delete(checkSettled);
      ownKeys.forEach((key) => pendingKeys.delete(key));
      notifyListeners();
    },
  };
}
