import { Button, IconButton } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import type { Reported } from './report-form';
import { ReportSheet } from './report-sheet';

interface ReportButtonProps extends Reported {
  variant?: 'outlined' | 'plain' | 'icon';
  className?: string;
  onSent?: () => void;
}

export function ReportButton({ variant = 'outlined', className, ...report }: ReportButtonProps): ReactElement {
  // Kept from the tap, because a list can give this row to another record while the sheet is open.
  const [reporting, setReporting] = useState<typeof report>();
  const button = { icon: 'flag-outline', className, onPress: () => setReporting(report) } as const;
  const label = `Report ${report.name}`;
  return (
    <>
      {variant === 'icon' ? (
        <IconButton tone="soft" label={label} {...button} />
      ) : (
        <Button variant={variant} compact label="Report" aria-label={label} {...button} />
      )}
      {reporting && <ReportSheet open {...reporting} onClose={() => setReporting(undefined)} />}
    </>
  );
}
