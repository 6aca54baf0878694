import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../hooks/app/use-platform';

/**
 * Android can freeze the app behind a picker or share sheet until its lock is overdue, and draws
 * the last views again before JavaScript has run. This makes those frames blank.
 */
export function BackgroundCover(): ReactElement | null {
  const { appLifecycle } = usePlatform();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(
    () =>
      appLifecycle.subscribe((event) => {
        if (event !== 'screenOff') setIsInBackground(event === 'background');
      }),
    [appLifecycle],
  );

  if (!isInBackground) return null;
  return <View testID="background-cover" className="absolute inset-0 bg-background" />;
}
