import { router } from 'expo-router';

/** Goes back. A screen that a link opened has no screen under it, and leads to the start. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
