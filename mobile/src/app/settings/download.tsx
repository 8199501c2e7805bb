import { Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { DownloadCard } from '@/components/settings/download-card';

export default function DownloadScreen(): ReactElement {
  return (
    <Screen back title="Your data">
      <DownloadCard label="A copy to keep" />
    </Screen>
  );
}
