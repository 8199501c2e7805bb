import { screen, waitFor } from '@testing-library/react-native';
import { launch, native, openLink, tap, type } from './app';
import { newMember, signedInMember } from './members';

it('draws the code that asks for a vouch, and opens the vouch sheet from a friend’s link', async () => {
  const [member, friend] = await Promise.all([signedInMember(), newMember()]);
  await launch('petsocial://ask-for-vouch');
  await screen.findByRole('img', { name: `QR code to vouch for @${member.handle}` });
  const share = jest.spyOn(native().Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share link');
  expect(JSON.stringify(share.mock.lastCall[0])).toContain(`/app/owner/${member.handle}?vouch=1`);

  openLink(`petsocial://owner/${friend.handle}?vouch=1`);
  await type('Reference (optional)', 'Fed our hens all winter.');
  await tap('Vouch publicly');
  await waitFor(async () => {
    const { items } = await friend.call('listVouches', { params: { id: friend.id } });
    expect(items).toMatchObject([{ voucherId: member.id, note: 'Fed our hens all winter.' }]);
  });
  await screen.findByRole('button', { name: 'You vouch for them' });
});
