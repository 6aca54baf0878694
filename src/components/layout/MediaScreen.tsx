import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/layout/use-bottom-inset';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { FloatingSurface } from './FloatingSurface';
import { IconButton } from '../controls/IconButton';
import { PassThroughView } from '../primitives/PassThroughView';
import { Text } from '../primitives/Text';
import { ThemeScope } from '../primitives/ThemeScope';
import { t } from '../../messages/translate';

/** As wide as a small phone, for which the controls are laid out. */
const SIDE_PANEL_WIDTH = 352;
const HEADER_HEIGHT = 60;

interface MediaScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  readonly onOpenMenu?: () => void;
  /** Floating `IconButton`s at the top right, before the menu button. */
  readonly actions?: ReactNode;
  /** Controls at the bottom, such as an `ActionCapsule`. */
  readonly footer?: ReactNode;
  /**
   * `overlay` floats the controls above the content. `stacked` fits the content between them, or in
   * landscape beside them.
   */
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
  const hasSidePanel = useIsLandscape() && layout === 'stacked';
  const paddingRight = insets.right + 12;
  const sidePadding = hasSidePanel
    ? { paddingLeft: 12, paddingRight, width: SIDE_PANEL_WIDTH + insets.right }
    : { paddingLeft: insets.left + 12, paddingRight };
  const footerStyle = { ...sidePadding, paddingBottom: insets.bottom + 12 };
  const positionClass = layout === 'overlay' ? 'absolute inset-x-0' : '';

  return (
    <ThemeScope colorScheme="dark" className={`flex-1 bg-black ${hasSidePanel ? 'flex-row' : ''}`}>
      {!areControlsHidden && (
        <PassThroughView
          className={`top-0 z-10 flex-row items-center gap-3 pb-2 ${hasSidePanel ? 'absolute right-0' : positionClass}`}
          style={{ ...sidePadding, paddingTop: insets.top + 8 }}
        >
          <IconButton
            variant="floating"
            icon="x"
            label={t('controls.navigation.close')}
            onPress={onClose}
          />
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
                label={t('common.more')}
                onPress={onOpenMenu}
              />
            )}
          </PassThroughView>
        </PassThroughView>
      )}
      <View
        className="flex-1 overflow-hidden"
        style={
          hasSidePanel && {
            marginLeft: insets.left,
            marginTop: insets.top,
            marginBottom: insets.bottom,
          }
        }
      >
        {children}
      </View>
      {hasSidePanel && (
        <View style={{ paddingTop: insets.top + HEADER_HEIGHT }}>
          <ScrollView contentContainerClassName="grow">
            <View className="grow justify-end gap-3" style={footerStyle}>
              {footer}
            </View>
          </ScrollView>
        </View>
      )}
      <PassThroughView
        onLayout={handleFooterLayout}
        className={hasSidePanel ? 'absolute' : `bottom-0 gap-3 pt-2 ${positionClass}`}
        style={hasSidePanel ? undefined : footerStyle}
      >
        {!areControlsHidden && !hasSidePanel && footer}
      </PassThroughView>
    </ThemeScope>
  );
}

const TITLE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4, className: 'text-center' };
