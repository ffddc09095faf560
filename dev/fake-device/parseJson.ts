/** Returns `undefined` for text that is not JSON, which no schema of a datagram accepts. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
