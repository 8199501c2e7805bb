import { Card, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { downloadMyData } from '@/data/leaving';
import { useAction } from '@/lib/forms/use-action';
import { FormSubmit } from '../common/form-parts';

export function DownloadCard({ label }: { label: string }): ReactElement {
  const download = useAction(downloadMyData);
  return (
    <Card label={label}>
      <Text>
        One ZIP file with your profile, pets, photos, videos and all your other records, private health entries
        included.
      </Text>
      <Text variant="note">With many photos it is large, so use Wi-Fi, and stay here until it has finished.</Text>
      <FormSubmit form={download} variant="outlined" label="Download my data" />
    </Card>
  );
}
