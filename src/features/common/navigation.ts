import { router } from 'expo-router';

/** Goes to the previous screen, or to Chart when a link opened the current one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
