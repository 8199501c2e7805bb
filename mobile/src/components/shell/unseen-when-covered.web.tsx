// In a browser, a covered screen or tab would still be styled, laid out, painted and reached by the Tab key. This
// skips all of that but keeps its layout, so its list stays in its place and the way back costs little.
import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactElement } from 'react';

const SHOWN: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

export function UnseenWhenCovered({ children }: { children: ReactElement }): ReactElement {
  const unseen: CSSProperties = CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden' }
    : { visibility: 'hidden' };
  return <div style={useIsFocused() ? SHOWN : { ...SHOWN, ...unseen }}>{children}</div>;
}
