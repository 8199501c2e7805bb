import {
  askToConfirm,
  Button,
  goBack,
  Notice,
  PINNED_TEXT_SCALE,
  ScreenFrame,
  Text,
  useLargeText,
} from '@pet-social/kit';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormSubmit } from '@/components/common/form-parts';
import { ReadState } from '@/components/common/read-state';
import { PickerSheet } from '@/components/media/picker-sheet';
import { OwnerAvatar } from '@/components/owners/owner-avatar';
import { SquareCropper } from '@/components/owners/square-cropper';
import { draftAvatar, saveAvatar, type AvatarDraft } from '@/data/avatar';
import { useMe } from '@/data/me';
import { moveWindow, type CropMove } from '@/lib/crop-window';
import { useAction } from '@/lib/forms/use-action';
import { useLeaveGuard } from '@/lib/forms/use-leave-guard';

const AVATAR_POINTS = 160;

async function askAndRemove(): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Remove your photo?',
    message: 'Your initial will show in its place.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (agreed) await saveAvatar(null);
}

// This screen doesn't scroll, so that a drag always moves the photo.
export default function ProfilePhotoScreen(): ReactElement {
  const read = useMe();
  const me = read.data;
  const [picking, setPicking] = useState(me?.avatarUrl === null);
  const [draft, setDraft] = useState<AvatarDraft>();
  const largeText = useLargeText();

  const saved = useRef(false);
  useLeaveGuard(draft !== undefined, () => saved.current);
  const save = useAction(async () => {
    if (draft) await saveAvatar(draft);
    saved.current = true;
    goBack();
  });

  function move(by: CropMove): void {
    setDraft((before) => {
      if (!before?.crop) return before;
      const { size, window } = before.crop;
      return { ...before, crop: { size, window: moveWindow(window, size, by) } };
    });
  }

  const buttons = draft ? (
    <>
      <FormSubmit form={save} label="Save photo" />
      <Button variant="plain" label="Choose another" disabled={save.busy} onPress={() => setPicking(true)} />
    </>
  ) : (
    <>
      <Button icon="camera-outline" label="Choose a photo" onPress={() => setPicking(true)} />
      {me?.avatarUrl && <Button variant="plain" label="Remove photo" onPress={askAndRemove} />}
    </>
  );

  return (
    <ScreenFrame back title="Profile photo" footer={buttons}>
      <View className="flex-1 items-center justify-center gap-3 overflow-hidden px-gutter pb-3">
        {draft?.crop && (
          <SquareCropper photo={{ ...draft.crop.size, uri: draft.uri }} window={draft.crop.window} onMove={move} />
        )}
        {draft && !draft.crop && (
          <Notice
            className="self-stretch"
            message="This photo can’t be shown here for cropping, so its middle is used."
          />
        )}
        {!draft && (me ? <OwnerAvatar owner={me} size={AVATAR_POINTS} /> : <ReadState read={read} />)}
        {(!draft || (draft.crop && !largeText)) && (
          <Text variant="note" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="w-full max-w-sm text-center">
            {draft
              ? 'Drag and pinch to fit the circle. Only this square is sent.'
              : 'Every member can see your photo. Where it was taken is removed from it.'}
          </Text>
        )}
      </View>
      {picking && (
        <PickerSheet
          title="Choose a photo"
          onPicked={async ({ uri }) => setDraft(await draftAvatar(uri))}
          onClose={() => setPicking(false)}
        />
      )}
    </ScreenFrame>
  );
}
