import { APP_SCHEME } from '@/lib/app-scheme';

/** The router drops the fragment of a link that has a scheme, and a magic link's token is in its fragment. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(`${APP_SCHEME}://magic`, '/magic');
}
