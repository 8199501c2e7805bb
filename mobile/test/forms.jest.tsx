import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { launch, moveKeyboard, native, systemEvent, tap, type, waitUntilGone } from './app';
import { newMember, signedInMember } from './members';

/** The room that the views around `element` keep free on one side. */
function paddingAround(element, side: 'paddingTop' | 'paddingBottom'): number {
  const own = typeof element.type === 'string' ? (StyleSheet.flatten(element.props.style)?.[side] ?? 0) : 0;
  return own + (element.parent ? paddingAround(element.parent, side) : 0);
}

function measurePhone(height: number): void {
  const frame = { x: 0, y: 0, width: 390, height };
  const insets = { top: 47, bottom: 34, left: 0, right: 0 };
  for (const provider of screen.UNSAFE_getAllByType('RNCSafeAreaProvider')) {
    fireEvent(provider, 'insetsChange', { nativeEvent: { frame, insets } });
  }
  const keyboardView = screen.UNSAFE_getByType(native().KeyboardAvoidingView).findByType('View');
  fireEvent(keyboardView, 'layout', { persist() {}, nativeEvent: { layout: frame } });
}

it('keeps a form clear of the notch, the home bar and the keyboard', async () => {
  const [member, friend] = await Promise.all([signedInMember(), newMember()]);
  await friend.call('followPet', { params: { id: member.pet.id }, body: {} });
  await launch(`petsocial://pet/${member.pet.id}/edit?focus=bio`);
  expect(await screen.findByLabelText('Bio')).toHaveProp('autoFocus', true);
  await screen.findByText(/1 follower will see this/);
  const underSave = () => paddingAround(screen.getByRole('button', { name: 'Save' }).parent.parent, 'paddingBottom');
  const unmeasured = underSave();

  measurePhone(844);
  await waitFor(() => expect(underSave() - unmeasured).toBe(34));
  expect(paddingAround(screen.getByRole('button', { name: 'Back' }), 'paddingTop')).toBeGreaterThanOrEqual(47);

  moveKeyboard({ screenY: 508, height: 336 });
  await waitFor(() => expect(underSave() - unmeasured).toBe(336));
  expect(screen.queryByText(/follower will see this/)).toBeNull();
  expect(screen.getByRole('progressbar')).toBeVisible();

  // On a small phone with large text, the pinned bar would leave no room for the field.
  native().Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  await waitUntilGone(() => screen.queryByRole('progressbar'));

  moveKeyboard(null);
  await waitFor(() => expect(underSave() - unmeasured).toBe(34));
  expect(screen.getByRole('progressbar')).toBeVisible();
});

it('tells a screen reader of each change to the bar once, and asks before Back loses the text', async () => {
  const member = await signedInMember();
  await launch(`petsocial://pet/${member.pet.id}`);
  await tap('Edit');
  for (const bio of ['Short', 'Runs all night and', 'Runs all night and gets', 'Runs all night and gets nowhere']) {
    await type('Bio', bio);
  }
  await waitFor(() => expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30, max: 100 }));
  expect(native().AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Profile 30 percent complete']]);

  if (Platform.OS === 'android') systemEvent('hardwareBackPress');
  else await tap('Back');
  await tap('Keep editing');
  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Runs all night and gets nowhere');
});
