import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { DeviceState } from './firmware/state';

const getStatePath = (deviceDirectory: string): string => path.join(deviceDirectory, 'state.json');

export function loadState(deviceDirectory: string): DeviceState | null {
  const statePath = getStatePath(deviceDirectory);
  return existsSync(statePath) ? (JSON.parse(readFileSync(statePath, 'utf8')) as DeviceState) : null;
}

/** Writes through a rename, so that an interrupted write leaves the previous state intact. */
export function saveState(deviceDirectory: string, state: DeviceState): void {
  const statePath = getStatePath(deviceDirectory);
  writeFileSync(`${statePath}.tmp`, JSON.stringify(state));
  renameSync(`${statePath}.tmp`, statePath);
}
