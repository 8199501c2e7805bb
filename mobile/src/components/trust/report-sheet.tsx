import { Sheet } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { ReportForm, type Reported } from './report-form';

interface ReportSheetProps extends Reported {
  open: boolean;
  onClose: () => void;
  onSent?: () => void;
}

export function ReportSheet({ open, onClose, onSent, ...reported }: ReportSheetProps): ReactElement {
  function finish(): void {
    onClose();
    onSent?.();
  }
  return (
    <Sheet open={open} title={`Report ${reported.name}`} onClose={onClose}>
      <ReportForm {...reported} onSent={finish} />
    </Sheet>
  );
}
