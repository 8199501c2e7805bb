import { initialOf, type BlockedMember } from '@pet-social/domain';
import { Avatar, Button, Card, EmptyState, ScreenFrame, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { askToUnblock } from '@/components/trust/block-questions';
import { ReportButton } from '@/components/trust/report-button';
import { unblockOwner, useBlocked } from '@/data/safety';

function BlockedRow({ member: { id, handle, displayName } }: { member: BlockedMember }): ReactElement {
  async function unblock(): Promise<void> {
    if (await askToUnblock(handle)) void unblockOwner.queue({ params: { id } });
  }
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar initial={initialOf(displayName)} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="note" numberOfLines={1}>
            @{handle}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ReportButton className="grow" subject="owner" subjectId={id} name={`@${handle}`} />
        <Button
          variant="outlined"
          compact
          className="grow"
          label="Unblock"
          aria-label={`Unblock @${handle}`}
          onPress={unblock}
        />
      </View>
    </Card>
  );
}

export default function BlockedMembersScreen(): ReactElement {
  const blocked = useBlocked();
  return (
    <ScreenFrame back title="Blocked members" caption="You and they can’t see each other.">
      <PagedList
        list={blocked}
        renderItem={(member) => <BlockedRow member={member} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="You haven’t blocked anyone"
            message="To block a member, open their profile and tap Block, at the top."
          />
        }
      />
    </ScreenFrame>
  );
}
