import { Sheet } from '@pet-social/kit';
import type { ReactElement, ReactNode } from 'react';
import { PickerChoices, type PickerChoicesProps } from './picker-choices';

interface PickerSheetProps extends Omit<PickerChoicesProps, 'onDone'> {
  title: string;
  onClose: () => void;
  /** Shown under the choices. */
  note?: ReactNode;
}

/** Gets photos or videos from the library or the camera. Mount it to open it. */
export function PickerSheet({ title, onClose, note, ...choices }: PickerSheetProps): ReactElement {
  return (
    <Sheet open title={title} onClose={onClose}>
      <PickerChoices onDone={onClose} {...choices} />
      {note}
    </Sheet>
  );
}
