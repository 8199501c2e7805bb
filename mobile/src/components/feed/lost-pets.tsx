import type { NearbyReport } from '@pet-social/domain';
import { Icon, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShortList } from '@/components/common/short-list';
import { LostCard } from '@/components/lost/lost-card';
import { useMe } from '@/data/me';
import type { PagedRead } from '@/data/reads/use-paged';

/** Stays above the cards until each pet is found, however much other news there is. */
export function LostPets({ reports }: { reports: PagedRead<NearbyReport> }): ReactElement {
  const me = useMe().data;
  const { shown, moreButton } = useShortList(reports, 'More lost pets');
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5">
        <Icon name="warning" size={14} tone="alarm" />
        <Text variant="label" tone="alarm" role="heading" aria-level={2}>
          Lost right now
        </Text>
      </View>
      {shown.map((report) => (
        <LostCard key={report.id} report={report} isOwn={report.owner.id === me?.id} />
      ))}
      {moreButton}
    </View>
  );
}
