import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useOverlays } from '../../hooks/feedback/use-overlays';
import { useStore } from '../../hooks/app/use-store';
import { Button } from '../controls/Button';
import { FloatingSurface } from '../layout/FloatingSurface';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

/** The most recent message from `useToast`. */
export function Toast(): ReactElement | null {
  const { toast: toastStore } = useOverlays();
  const toast = useStore(toastStore);
  const isStacked = useHasLargeText();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => toastStore.setState(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;
  const { message, action, isError } = toast;
  return (
    <FloatingSurface
      role={isError ? 'alert' : 'status'}
      className={`max-w-full self-center ${isStacked ? '' : 'flex-row items-center'}`}
      style={{ pointerEvents: action ? 'auto' : 'none' }}
    >
      <View className="shrink flex-row items-center gap-2.5 px-4.5 py-3.5">
        <Icon
          name={isError ? 'alert-circle' : 'info'}
          size={18}
          tone={isError ? 'danger' : 'secondary'}
        />
        <Text variant="secondary" className="shrink">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          className={isStacked ? '-mt-3 self-end' : '-ml-2'}
          onPress={() => {
            toastStore.setState(null);
            action.onPress();
          }}
        />
      )}
    </FloatingSurface>
  );
}
