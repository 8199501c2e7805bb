import { Platform, Share } from 'react-native';

export async function shareLink(url: string): Promise<void> {
  // Android's share sheet takes only a message.
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
