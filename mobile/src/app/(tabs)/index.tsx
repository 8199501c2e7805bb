import type { FeedCard } from '@pet-social/domain';
import { EmptyState, IconButton, ScreenFrame, Skeleton, spacing } from '@pet-social/kit';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { FirstPetInvitation } from '@/components/completeness/first-pet-invitation';
import { NewUpdates } from '@/components/feed/new-updates';
import { UpdateCard } from '@/components/feed/update-card';
import { useFeed } from '@/data/feed';
import { useNow } from '@/lib/use-now';

export default function HomeScreen(): ReactElement {
  const feed = useFeed();
  const now = useNow();
  const listRef = useRef<FlashListRef<FeedCard>>(null);
  useScrollToTop(listRef);

  function showNews(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    feed.showNews();
  }

  return (
    <ScreenFrame
      title="Home"
      caption="News of the pets you follow"
      actions={<IconButton icon="heart-outline" label="Pets you follow" onPress={() => router.push('/following')} />}
    >
      <NewUpdates offered={feed.hasNews} onPress={showNews} />
      <PagedList
        ref={listRef}
        list={feed.list}
        gap={spacing.stack}
        onScroll={({ nativeEvent }) => feed.onScrolled(nativeEvent.contentOffset.y)}
        renderItem={(card) => <UpdateCard card={card} now={now} updatedSinceSeen={feed.isUpdatedSinceSeen(card)} />}
        skeleton={<Skeleton count={2} className="h-80" />}
        empty={
          <>
            <FirstPetInvitation />
            <EmptyState
              icon="paw-outline"
              title="Follow pets to see updates"
              message="Their new photos, tricks and milestones will show here."
              action={{ label: 'Explore pets', onPress: () => router.navigate('/explore') }}
            />
          </>
        }
      />
    </ScreenFrame>
  );
}
