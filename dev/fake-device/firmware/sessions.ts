import { randomUUID } from 'node:crypto';
import type { DeviceProfile } from '../profiles';
import type { Clock } from './clock';
import { ReplyError } from './replyError';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;

export interface Sessions {
  tokens: Set<string>;
  issueToken: () => string;
  signIn: (deviceId: string, password: string | undefined) => string;
}

export function createSessions(profile: DeviceProfile, clock: Clock): Sessions {
  const tokens = new Set<string>();
  let failedAttemptCount = 0;
  let lockoutEndMs = -Infinity;

  const issueToken = (): string => {
    const token = randomUUID();
    tokens.add(token);
    return token;
  };

  const signIn = (deviceId: string, password: string | undefined): string => {
    if (deviceId !== profile.id) throw new ReplyError('wrongDevice', `deviceId ${deviceId} is not ${profile.id}`);
    if (clock.getUptimeMs() < lockoutEndMs) throw new ReplyError('tooManyAttempts', 'too many sign-in attempts');
    if (profile.password !== null && password !== profile.password) {
      failedAttemptCount += 1;
      if (failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) lockoutEndMs = clock.getUptimeMs() + LOCKOUT_DURATION_MS;
      throw new ReplyError('wrongPassword', 'wrong password');
    }
    failedAttemptCount = 0;
    return issueToken();
  };

  return { tokens, issueToken, signIn };
}
