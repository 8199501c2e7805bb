import type { FeedCard } from '@pet-social/domain';
import { EmptyState, IconButton, ScreenFrame, Skeleton, spacing } from '@pet-social/kit';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { FirstPetInvitation } from '@/components/completeness/first-pet-invitation';
import { CaughtUp } from '@/components/feed/caught-up';
import { LostPets } from '@/components/feed/lost-pets';
import { NewUpdates } from '@/components/feed/new-updates';
import { UpdateCard } from '@/components/feed/update-card';
import { useFeed, useLostOnHome } from '@/data/feed';
import { caughtUpAfter, noveltyOf } from '@/data/novelty';
import { useSeenTracking } from '@/data/seen-cards';
import { useIsInFront } from '@/lib/use-is-in-front';
import { useNow } from '@/lib/use-now';

export default function HomeScreen(): ReactElement {
  const isInFront = useIsInFront();
  const feed = useFeed(isInFront);
  const lost = useLostOnHome();
  const now = useNow();
  const listRef = useRef<FlashListRef<FeedCard>>(null);
  const seenTracking = useSeenTracking(listRef, feed.list, isInFront);
  useScrollToTop(listRef);

  function showNews(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    feed.showNews();
  }

  const newsCount = caughtUpAfter(feed.list, feed.seenBefore, now);
  const caughtUp = <CaughtUp freshness={feed.freshness} />;

  function renderCard(card: FeedCard, index: number): ReactElement {
    return (
      <View className="gap-4">
        {newsCount === 0 && index === 0 && caughtUp}
        <UpdateCard card={card} reader="follower" novelty={noveltyOf(card, feed.seenBefore, now)} now={now} />
        {newsCount === index + 1 && caughtUp}
      </View>
    );
  }

  return (
    <ScreenFrame
      title="Home"
      caption="Pets you follow"
      actions={
        <>
          <NewUpdates offered={feed.freshness === 'behind'} onPress={showNews} />
          <IconButton icon="paw-outline" label="Pets you follow" onPress={() => router.push('/following')} />
        </>
      }
    >
      <PagedList
        ref={listRef}
        list={feed.list}
        gap={spacing.stack}
        header={lost.items.length > 0 && <LostPets reports={lost} />}
        onScroll={({ nativeEvent }) => feed.onScrolled(nativeEvent.contentOffset.y)}
        renderItem={renderCard}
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
        {...seenTracking}
      />
    </ScreenFrame>
  );
}
