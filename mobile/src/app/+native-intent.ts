import { APP_SCHEME } from '@/lib/app-scheme';

/** The router drops the fragment of a link that has a scheme, and a mailed link's token is in its fragment. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('#token=') ? path.replace(`${APP_SCHEME}://`, '/') : path;
}
