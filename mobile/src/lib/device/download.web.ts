import { showToast } from '@pet-social/kit';

/** The browser streams the file to disk itself, and shows its progress. */
export async function download(url: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  showToast('Look for the file among your browser’s downloads.', { tone: 'action' });
}
