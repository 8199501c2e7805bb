// A link from a card or a notification opens a profile at the part that changed, and not at its top.
import { clsx } from 'clsx';
import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface Destination {
  /** The landmark that the link names. */
  name: string | undefined;
  /** Set until the screen has scrolled there. */
  scrollTo?: (marker: View) => void;
}

export const Arrival = createContext<Destination>({ name: undefined });

interface LandmarkProps {
  /** What `show` is in a link to it. */
  name: string;
  /** For a part that stands out without a tint. */
  plain?: boolean;
  children: ReactNode;
}

export function Landmark({ name, plain, children }: LandmarkProps): ReactElement {
  const { name: wanted, scrollTo } = use(Arrival);
  const marker = useRef<View>(null);
  const isLit = name === wanted && !plain;
  return (
    <View className={clsx('-m-2 rounded-control p-2', isLit ? 'bg-action/tint' : 'bg-transparent')}>
      {name === wanted && scrollTo && (
        <View
          ref={marker}
          className="absolute -top-2 h-px w-px"
          onLayout={() => marker.current && scrollTo(marker.current)}
        />
      )}
      {children}
    </View>
  );
}
