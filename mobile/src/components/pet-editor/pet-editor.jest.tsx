import { petFields } from '@pet-social/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { blankPet } from '@/data/pets';
import { queryClient } from '@/data/reads/query-client';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { PetEditor } from './pet-editor';
import { typedFields } from './pet-form';

const owner = { id: 'owner-1', handle: 'mossfern', displayName: 'Moss', avatarUrl: null, badges: [] };
const pet = { ...blankPet('pet-1', owner), name: 'Quill', speciesName: 'Hedgehog', completeness: 15, followerCount: 3 };

function Editor() {
  const form = useValidatedForm({ schema: petFields, defaultValues: typedFields(pet), mode: 'onChange', save() {} });
  return (
    <QueryClientProvider client={queryClient}>
      <PetEditor title="Edit Quill" form={form} pet={pet} focus="bio" />
    </QueryClientProvider>
  );
}

it('gives a screen reader the bar’s value, and announces each change once', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderRouter({ index: Editor });
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 15, max: 100 });

  for (const bio of ['Short', 'Runs all night and', 'Runs all night and gets', 'Runs all night and gets nowhere']) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Bio'), bio));
  }
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });
  expect(announce.mock.calls).toEqual([['Profile 30 percent complete']]);
});

it('keeps Save, and gives up the note about followers, while the keyboard is open', async () => {
  renderRouter({ index: Editor });
  await screen.findByText(/3 followers will see this/);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(screen.queryByText(/followers will see this/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});
