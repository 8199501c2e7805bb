// Android may close the app while the camera is open, and the form that asked for the photo goes with it. The photo
// is kept, and offered wherever the member next adds one: it may be private, so the app never places it by itself.
import { Button, Sheet, Text } from '@pet-social/kit';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { reportCrash } from '@/lib/device/crashes';
import { recoverFiles, type PickedFile } from '@/lib/device/picker';

export const useRecoveredFiles = create<{ files: PickedFile[] }>(() => ({ files: [] }));

export const RECOVERED_LABEL = 'Use what you picked before';

/** Mounted while a member is signed in. */
export function RecoveredFilesNotice(): ReactElement {
  const [open, setOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    recover().then(setOpen, reportCrash);
    return () => useRecoveredFiles.setState({ files: [] });
  }, []);

  return (
    <Sheet open={open} title="What you picked is still here" onClose={() => setOpen(false)}>
      <Text tone="soft">
        Your phone closed the app while the camera or library was open. Go back to where you were adding it, and choose
        “{RECOVERED_LABEL}”.
      </Text>
      <Button label="OK" onPress={() => setOpen(false)} />
    </Sheet>
  );
}

async function recover(): Promise<boolean> {
  const files = await recoverFiles();
  useRecoveredFiles.setState({ files });
  return files.length > 0;
}
