import { Platform, Share } from 'react-native';
import { shareLink } from './share-link';

it("hands the link to the system's share sheet, in the field that this platform reads", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const link = 'https://pets.example.test/app/owner/mossfern';
  await shareLink(link);
  expect(share).toHaveBeenCalledWith({ ios: { url: link }, android: { message: link } }[Platform.OS]);
});
