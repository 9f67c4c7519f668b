import { router } from 'expo-router';

/** Falls back to Home when there is no history, as after a link or a notification. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
