import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/layout/use-bottom-inset';
import { CardsHeightContext } from '../feedback/CardsSpacer';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { HeaderOverlayContext } from './HeaderOverlay';
import { t } from '../../messages/translate';

const HEADER_ROW_CLASS = 'flex-row items-center gap-3 px-4';

interface ScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Defaults to the navigator's back action. Null hides the back button. */
  readonly onBack?: (() => void) | null;
  /** `IconButton`s at the right of the title. */
  readonly actions?: ReactNode;
  /**
   * `grouped` scrolls `Section`s, `form` scrolls fields, and `fixed` leaves the whole area,
   * including the bottom safe area, to a list or an `EmptyState`.
   */
  readonly layout?: 'grouped' | 'form' | 'fixed';
  /** Gives a `fixed` list of cards the background of the `grouped` layout. */
  readonly isGrouped?: boolean;
  /** A lower header with a one-line title, which leaves the room to a grid. */
  readonly isCompact?: boolean;
  /** Buttons that stay below the content. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  layout = 'fixed',
  isGrouped = layout === 'grouped',
  isCompact = false,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const cardsHeight = useContext(CardsHeightContext);
  const navigation = useContext(NavigationContext);
  const [headerOverlay, setHeaderOverlay] = useState<ReactNode>(null);
  const handleBack = onBack === undefined && navigation ? () => navigation.goBack() : onBack;
  const backgroundClass = isGrouped ? 'bg-background-grouped' : 'bg-background';

  return (
    <View
      className={`flex-1 ${backgroundClass}`}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View>
        <View
          collapsable={false}
          aria-hidden={headerOverlay !== null}
          className={`${HEADER_ROW_CLASS} py-1.5 ${isCompact ? 'min-h-14' : 'min-h-16'} ${headerOverlay ? 'web:invisible' : ''}`}
        >
          {handleBack && (
            <IconButton
              icon="arrow-left"
              label={t('controls.navigation.back')}
              onPress={handleBack}
            />
          )}
          <View className="flex-1">
            <Text role="heading" variant="title" numberOfLines={isCompact ? 1 : 2}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="footnote"
                tone="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
        </View>
        {headerOverlay ? (
          <View className={`absolute inset-0 ${HEADER_ROW_CLASS} ${backgroundClass}`}>
            {headerOverlay}
          </View>
        ) : null}
      </View>
      {layout === 'fixed' ? (
        <View className="flex-1">
          <HeaderOverlayContext value={setHeaderOverlay}>{children}</HeaderOverlayContext>
        </View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          <View
            className={`grow pt-2 ${layout === 'form' ? 'gap-4.5 px-6' : 'gap-6 px-4'}`}
            style={{ paddingBottom: 24 + cardsHeight + (footer ? 0 : insets.bottom) }}
          >
            {children}
          </View>
        </ScrollView>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

function ScreenFooter({ children }: { readonly children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const handleLayout = useBottomInset();
  return (
    <View
      onLayout={handleLayout}
      className="gap-2 border-border px-4 pt-3"
      style={{ paddingBottom, borderTopWidth: StyleSheet.hairlineWidth }}
    >
      {children}
    </View>
  );
}
