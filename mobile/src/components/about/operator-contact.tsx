import { Card, Notice, Skeleton, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useAbout } from './use-about';

const NO_CONTACT = 'They have given no contact. Reports still reach them.';

export function OperatorContact(): ReactElement {
  const { about, error, retry } = useAbout();
  return (
    <Card label="Who runs this server" tint="action">
      {about && <Text selectable>{about.operatorContact ?? NO_CONTACT}</Text>}
      {!about && !error && <Skeleton className="h-6" />}
      {!about && error && <Notice tone="caution" message={error.message} action={{ label: 'Retry', onPress: retry }} />}
    </Card>
  );
}
