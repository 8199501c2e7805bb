import type { ReactElement, Ref } from 'react';
import { useIsCramped } from '../use-is-cramped';
import { useIsOpening } from './opening';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { ScrollArea, type ScrollAreaHandle } from './scroll-area';
import { useRefreshControl } from './use-refresh-control';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollAreaHandle>;
}

/** A heading, a caption, then a scrolling stack of cards or fields. */
export function Screen({ onRefresh, scrollRef, header, children, ...frame }: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const isCramped = useIsCramped();
  const isOpening = useIsOpening();
  return (
    <ScreenFrame header={!isCramped && header} {...frame}>
      <ScrollArea ref={scrollRef} refreshControl={refreshControl} className="gap-4 px-gutter pb-8 pt-1">
        {!isOpening && children}
      </ScrollArea>
    </ScreenFrame>
  );
}
