import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createOverlays, OverlaysContext } from '../../hooks/feedback/use-overlays';
import { useStore } from '../../hooks/app/use-store';
import { ColorSchemeContext } from '../../hooks/layout/use-theme-colors';
import type { ColorScheme } from '../../theme';
import { PassThroughView } from '../primitives/PassThroughView';
import { SheetStack } from '../sheets/SheetStack';
import { ThemeScope } from '../primitives/ThemeScope';
import { CardsHeightContext } from './CardsSpacer';
import { Toast } from './Toast';

interface OverlayHostProps {
  /** Activity cards, stacked below the toast. */
  readonly cards?: ReactNode;
  /** Overrides the scheme of the overlays, over an always-dark screen. */
  readonly colorScheme?: ColorScheme;
  readonly children: ReactNode;
}

/** Draws sheets, toasts and cards above `children`. Unmounting it discards them all. */
export function OverlayHost({ cards, colorScheme, children }: OverlayHostProps): ReactElement {
  const [overlays] = useState(createOverlays);
  const [cardsHeight, setCardsHeight] = useState(0);
  const inheritedScheme = useContext(ColorSchemeContext);
  const sheets = useStore(overlays.sheets);
  const insets = useStore(overlays.bottomInsets).values();
  const bottom = Math.max(useSafeAreaInsets().bottom, ...insets) + 12;

  useEffect(() => {
    overlays.isDiscarded.setState(false);
    return () => {
      overlays.isDiscarded.setState(true);
      overlays.sheets.getState().forEach((sheet) => sheet.onDismiss());
    };
  }, [overlays]);

  return (
    <OverlaysContext value={overlays}>
      <View className="flex-1 overflow-hidden web:overflow-clip">
        <View collapsable={false} aria-hidden={sheets.size > 0} className="flex-1">
          <CardsHeightContext value={cardsHeight}>{children}</CardsHeightContext>
        </View>
        <ThemeScope
          colorScheme={colorScheme ?? inheritedScheme}
          className="absolute inset-0"
          isPassThrough
        >
          <PassThroughView
            aria-hidden={sheets.size > 0}
            className="absolute inset-x-3"
            style={{ bottom }}
          >
            <Toast />
            <View onLayout={(event) => setCardsHeight(event.nativeEvent.layout.height)}>
              {cards}
            </View>
          </PassThroughView>
          <SheetStack entries={sheets} />
        </ThemeScope>
      </View>
    </OverlaysContext>
  );
}
