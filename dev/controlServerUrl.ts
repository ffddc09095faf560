export const DEFAULT_CONTROL_PORT = 8944;

declare global {
  /** Set by Playwright before the page loads, because each test runs its fake network on free ports. */
  var dotcastControlPort: number | undefined;
}

/** The fake network's control server: the datagram relay and the device page's data. */
export function getControlServerUrl(): string {
  return `http://127.0.0.1:${globalThis.dotcastControlPort ?? DEFAULT_CONTROL_PORT}`;
}
