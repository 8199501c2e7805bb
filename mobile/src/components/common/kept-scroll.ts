import { createContext, use, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollPlace {
  offset: number;
  /** How tall the content must be for that offset to be reachable. */
  bottom: number;
}

interface ScrollMemory {
  recall: () => ScrollPlace | undefined;
  remember: (place: ScrollPlace) => void;
}

export function createScrollMemory(onMove: (offset: number) => void, first?: ScrollPlace): ScrollMemory {
  let last = first;
  return {
    recall: () => last,
    remember(place) {
      last = place;
      onMove(place.offset);
    },
  };
}

/** Provided where one list takes another's place under the same header, so that the header stays where it was. */
export const KeptScroll = createContext<ScrollMemory | null>(null);

interface KeptScrollProps {
  minHeight: number | undefined;
  contentOffset: { x: number; y: number } | undefined;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Phones start at `contentOffset`. Browsers ignore it, and are moved by `scrollTo` before the first paint. */
export function useKeptScroll(scrollTo: (offset: number) => void): KeptScrollProps {
  const memory = use(KeptScroll);
  const start = useMemo(() => memory?.recall(), [memory]);
  const restore = useEffectEvent(() => start && scrollTo(start.offset));
  useLayoutEffect(() => void restore(), [start]);
  return {
    minHeight: start?.bottom,
    contentOffset: start && { x: 0, y: start.offset },
    onScroll({
      nativeEvent: {
        contentOffset,
        layoutMeasurement: { height },
      },
    }) {
      // In a browser, a list that has just been replaced reports once more, with no size and no offset.
      if (height > 0) memory?.remember({ offset: contentOffset.y, bottom: contentOffset.y + height });
    },
  };
}
