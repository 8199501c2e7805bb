import { palette } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

/** The blank margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

/** Drawn on the device, dark on light, as some cameras read no other kind. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="aspect-square w-full max-w-[260px] self-center overflow-hidden rounded-inset bg-bright"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={palette.page} />
      </Svg>
    </View>
  );
}
