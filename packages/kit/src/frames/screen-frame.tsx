import { clsx } from 'clsx';
import { router } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../parts/button';
import { Text } from '../parts/text';
import { PINNED_TEXT_SCALE } from '../tokens';
import { useLargeText } from '../use-large-text';
import { useBottomInset } from './use-bottom-inset';

export interface ScreenFrameProps {
  title?: string;
  /** Left out under large text, where the content needs the room. */
  caption?: string;
  back?: boolean;
  /** Controls opposite the title. */
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  header?: ReactNode;
  /** Stays above the keyboard: the place for a form's main button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen opened by a link has nothing behind it, so Back leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame for content that scrolls by itself, such as a list. The content brings its own gutter. */
export function ScreenFrame({
  title,
  caption,
  back,
  actions,
  header,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const bottom = useBottomInset();
  const largeText = useLargeText();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View className="flex-1 items-center bg-page" style={{ paddingBottom: aboveTabBar ? 0 : bottom }}>
      <View className="w-full max-w-column flex-1">
        {(title !== undefined || back) && (
          <View className={clsx('min-h-16 flex-row items-center gap-1 py-2.5 pr-3', back ? 'pl-2' : 'pl-gutter')}>
            {back && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
            <View className="flex-1">
              {Boolean(title) && (
                <Text
                  variant={back ? 'subhead' : 'heading'}
                  role="heading"
                  aria-level={1}
                  maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                  numberOfLines={back && actions ? 1 : 2}
                >
                  {title}
                </Text>
              )}
              {caption !== undefined && !largeText && <Text variant="note">{caption}</Text>}
            </View>
            {actions}
          </View>
        )}
        {Boolean(header) && <View className="gap-3 px-gutter pb-3">{header}</View>}
        <View className="flex-1">{children}</View>
        {Boolean(footer) && <View className="gap-2 border-t border-hairline px-gutter py-3">{footer}</View>}
      </View>
    </View>
  );
}
