import { PINNED_TEXT_SCALE, ProgressBar, Text, useLargeText, type Accent } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { percentTone } from '@/components/pets/small-bar';
import { RollingPercent } from './rolling-percent';
import { SpokenPercent } from './spoken-percent';

interface PercentStripProps {
  percent: number;
  /** A few words under the bar. */
  note: string;
  /** Colours the bar and the note as a warning. */
  falling?: boolean;
}

/** The bar in one low row, to stay above a form. */
export function PercentStrip({ percent, note, falling }: PercentStripProps): ReactElement {
  // Under large text the form needs the room that a frame would take.
  const framed = !useLargeText();
  const tone: Accent = falling ? 'caution' : percentTone(percent);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3',
        framed && 'rounded-inset border border-hairline bg-card px-3 py-2',
      )}
    >
      <View className="min-w-14">
        <RollingPercent percent={percent} tone={tone} variant="heading" />
      </View>
      <View className="flex-1 gap-1 pt-1">
        <ProgressBar percent={percent} label="Profile completeness" tone={tone} />
        <Text variant="note" tone={falling ? tone : 'soft'} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {note}
        </Text>
      </View>
      <SpokenPercent percent={percent} />
    </View>
  );
}
