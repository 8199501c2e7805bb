import { Notice, Skeleton, spacing, useIsOpening, useRefreshControl } from '@pet-social/kit';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '@/data/reads/use-paged';
import { useKeptScroll } from './kept-scroll';
import { ReadState } from './read-state';

/** The default on phones. In a browser it is twice this, which draws and fetches two screens that may never be seen. */
const DRAW_DISTANCE = 250;

interface PagedListProps<Each> extends Pick<
  FlashListProps<Each>,
  'getItemType' | 'onLoad' | 'onScroll' | 'viewabilityConfigCallbackPairs'
> {
  /** `setInView` is left out for items that came in one response. */
  list: Omit<PagedRead<Each, unknown>, 'setInView' | 'whenFresh'> & Partial<Pick<PagedRead<Each>, 'setInView'>>;
  renderItem: (item: Each, index: number) => ReactElement | null;
  /** Shown once the list has loaded with nothing in it. */
  empty: ReactElement;
  /** Scrolls with the list, and stays while it loads or fails. */
  header?: ReactNode;
  skeleton?: ReactElement;
  columns?: number;
  gap?: number;
  ref?: Ref<FlashListRef<Each>>;
}

/** A virtualised list that loads its next page as the end comes near. Put it in a `ScreenFrame`. */
export function PagedList<Each extends { id: string }>(props: PagedListProps<Each>): ReactElement {
  const { list, renderItem, empty, header, skeleton, columns = 1, gap = spacing.grid, ref, ...rest } = props;
  const scroller = useRef<FlashListRef<Each>>(null);
  useImperativeHandle(ref, () => scroller.current as FlashListRef<Each>);
  const { minHeight, ...kept } = useKeptScroll((offset) =>
    scroller.current?.scrollToOffset({ offset, animated: false }),
  );
  const refreshControl = useRefreshControl(list.refetch);
  const isOpening = useIsOpening();
  // Each cell carries half the gap on either side, and the list's own padding makes up the gutter.
  const cell = { paddingHorizontal: gap / 2, paddingBottom: gap };
  const more = list.moreError ? (
    <Notice tone="caution" message={list.moreError.message} action={{ label: 'Retry', onPress: list.loadMore }} />
  ) : (
    <Skeleton />
  );
  const withoutRows = list.data ? list.items.length === 0 && empty : <ReadState read={list} skeleton={skeleton} />;
  return (
    <FlashList
      ref={scroller}
      data={isOpening ? null : list.items}
      // FlashList does not draw an item again when only its index has changed.
      extraData={list.items.map(({ id }) => id).join()}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={cell}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={[cell, { gap: spacing.stack }]}>{header}</View> : null}
      ListEmptyComponent={<View style={cell}>{withoutRows}</View>}
      ListFooterComponent={list.hasMore && !isOpening ? <View style={cell}>{more}</View> : null}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter - gap / 2, paddingBottom: spacing.gutter, minHeight }}
      onViewableItemsChanged={({ viewableItems }) => list.setInView?.(viewableItems.map(({ key }) => key))}
      drawDistance={DRAW_DISTANCE}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      // Otherwise a new first item arrives out of sight, above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      tabIndex={0}
      refreshControl={refreshControl}
      {...kept}
      {...rest}
    />
  );
}
