import { router } from 'expo-router';

/** An editor that a link opened has no screen behind it. */
export function leaveEditor(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
