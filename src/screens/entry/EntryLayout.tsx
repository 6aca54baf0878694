import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface EntryLayoutProps {
  readonly backgroundClass: string;
  readonly children: ReactNode;
}

/** A scrolling column without a title bar, for the screens that carry the mark. */
export function EntryLayout({ backgroundClass, children }: EntryLayoutProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className={`flex-1 ${backgroundClass}`} style={{ paddingTop: top }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow items-center">
        <View className="w-full max-w-[480px] grow" style={{ paddingBottom: bottom + 12 }}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
