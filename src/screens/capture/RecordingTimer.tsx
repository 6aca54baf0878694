import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Text } from '../../components/primitives/Text';
import { usePlatform } from '../../hooks/app/use-platform';
import { formatDuration } from '../../messages/format';

const UPDATE_INTERVAL_MS = 250;

/** Counts from the moment that it is mounted. */
export function RecordingTimer(): ReactElement {
  const { appLifecycle } = usePlatform();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startMs = appLifecycle.getElapsedMs();
    const updateElapsed = (): void => setElapsedMs(appLifecycle.getElapsedMs() - startMs);
    const timer = setInterval(updateElapsed, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [appLifecycle]);

  return (
    <FloatingSurface shape="capsule" className="min-h-[46px] flex-row items-center gap-2 px-4.5">
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      <Text isMono role="timer">
        {formatDuration(elapsedMs)}
      </Text>
    </FloatingSurface>
  );
}
