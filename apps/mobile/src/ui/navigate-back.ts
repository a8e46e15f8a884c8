import { router } from 'expo-router';

/** Goes back, or to the first screen when a link opened this one with nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
