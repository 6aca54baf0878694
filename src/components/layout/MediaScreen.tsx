import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/layout/use-bottom-inset';
import { FloatingSurface } from './FloatingSurface';
import { IconButton } from '../controls/IconButton';
import { PassThroughView } from '../primitives/PassThroughView';
import { Text } from '../primitives/Text';
import { ThemeScope } from '../primitives/ThemeScope';

interface MediaScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  readonly onOpenMenu?: () => void;
  /** Floating `IconButton`s at the top right, before the menu button. */
  readonly actions?: ReactNode;
  /** Controls at the bottom, such as an `ActionCapsule`. */
  readonly footer?: ReactNode;
  /** `overlay` floats the controls above the content; `stacked` fits the content between them. */
  readonly layout?: 'overlay' | 'stacked';
  readonly areControlsHidden?: boolean;
  readonly children: ReactNode;
}

/** The always-dark frame of the screens that show a photo, a video or the camera. */
export function MediaScreen({
  title,
  subtitle,
  onClose,
  onOpenMenu,
  actions,
  footer,
  layout = 'overlay',
  areControlsHidden = false,
  children,
}: MediaScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const handleFooterLayout = useBottomInset();
  const sidePadding = { paddingLeft: insets.left + 12, paddingRight: insets.right + 12 };
  const positionClass = layout === 'overlay' ? 'absolute inset-x-0' : '';

  return (
    <ThemeScope colorScheme="dark" className="flex-1 bg-black">
      {!areControlsHidden && (
        <PassThroughView
          className={`top-0 z-10 flex-row items-center gap-3 pb-2 ${positionClass}`}
          style={{ ...sidePadding, paddingTop: insets.top + 8 }}
        >
          <IconButton variant="floating" icon="x" label="Close" onPress={onClose} />
          <PassThroughView className="flex-1 items-center">
            <FloatingSurface
              shape="capsule"
              className="min-h-11 max-w-full justify-center px-4.5 py-1"
            >
              <Text role="heading" variant="secondary" isBold {...TITLE_PROPS}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary" {...TITLE_PROPS}>
                  {subtitle}
                </Text>
              ) : null}
            </FloatingSurface>
          </PassThroughView>
          <PassThroughView className="min-w-11 flex-row justify-end gap-2">
            {actions}
            {onOpenMenu && (
              <IconButton
                variant="floating"
                icon="more-horizontal"
                label="More"
                onPress={onOpenMenu}
              />
            )}
          </PassThroughView>
        </PassThroughView>
      )}
      <View className="flex-1 overflow-hidden">{children}</View>
      <PassThroughView
        onLayout={handleFooterLayout}
        className={`bottom-0 gap-3 pt-2 ${positionClass}`}
        style={{ ...sidePadding, paddingBottom: insets.bottom + 12 }}
      >
        {!areControlsHidden && footer}
      </PassThroughView>
    </ThemeScope>
  );
}

const TITLE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4, className: 'text-center' };
