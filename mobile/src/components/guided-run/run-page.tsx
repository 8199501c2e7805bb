import { ScrollArea } from '@pet-social/kit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** The part of the run that changes under the bar, with its buttons kept above the keyboard. */
export function RunPage({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  return (
    <>
      <ScrollArea className="gap-4 px-gutter pb-6 pt-2">{children}</ScrollArea>
      <View className="gap-2 border-t border-hairline px-gutter py-3">{footer}</View>
    </>
  );
}
