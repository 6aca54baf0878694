import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createOverlays, OverlaysContext } from '../hooks/use-overlays';
import { useStore } from '../hooks/use-store';
import { ColorSchemeContext } from '../hooks/use-theme-colors';
import type { ColorScheme } from '../theme';
import { PassThroughView } from './PassThroughView';
import { SheetFrame } from './sheets/SheetFrame';
import { ThemeScope } from './ThemeScope';
import { Toast } from './Toast';

interface OverlayHostProps {
  /** Progress cards, stacked below the toast. */
  readonly cards?: ReactNode;
  /** Overrides the scheme of the toast and cards, over an always-dark screen. */
  readonly colorScheme?: ColorScheme;
  readonly children: ReactNode;
}

/** Draws sheets, toasts and cards above `children`. Unmounting it discards them all. */
export function OverlayHost({ cards, colorScheme, children }: OverlayHostProps): ReactElement {
  const [overlays] = useState(createOverlays);
  const inheritedScheme = useContext(ColorSchemeContext);
  const sheets = [...useStore(overlays.sheets)];
  const clearances = useStore(overlays.bottomClearances).values();
  const bottom = Math.max(useSafeAreaInsets().bottom, ...clearances) + 12;

  useEffect(
    () => () => overlays.sheets.getState().forEach((sheet) => sheet.onDismiss()),
    [overlays],
  );

  return (
    <OverlaysContext value={overlays}>
      <View className="flex-1 overflow-hidden">
        <View collapsable={false} aria-hidden={sheets.length > 0} className="flex-1">
          {children}
          <PassThroughView className="absolute inset-x-3" style={{ bottom }}>
            <ThemeScope
              colorScheme={colorScheme ?? inheritedScheme}
              className="gap-2"
              isPassThrough
            >
              <Toast />
              {cards}
            </ThemeScope>
          </PassThroughView>
        </View>
        {sheets.map(([key, entry], sheetIndex) => (
          <SheetFrame key={key} entry={entry} isCovered={sheetIndex < sheets.length - 1} />
        ))}
      </View>
    </OverlaysContext>
  );
}
