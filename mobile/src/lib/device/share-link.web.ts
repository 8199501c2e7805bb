import { showToast } from '@pet-social/kit';
import { setStringAsync } from 'expo-clipboard';

/** Many browsers have no share sheet, and all have a clipboard. */
export async function shareLink(url: string): Promise<void> {
  if (await setStringAsync(url)) showToast('Link copied');
  else showToast(`Copying was not allowed. The link is ${url}`, { tone: 'caution' });
}

export async function shareText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast('Copied. Paste it into a message or a post.');
  else showToast('Copying was not allowed.', { tone: 'caution' });
}
