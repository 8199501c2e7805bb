import { router } from 'expo-router';

/** Closes one of a pet's editors. One that was opened by a link has nothing behind it, so it leads to the profile. */
export function leaveForProfile(petId: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(`/pet/${petId}`);
}
