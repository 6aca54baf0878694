import { StatusBar } from 'expo-status-bar';
import { useCallback, useContext, useEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { OverlayHost } from '../../components/feedback/OverlayHost';
import { InteractionContext } from '../../hooks/session/use-report-interaction';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useStore } from '../../hooks/app/use-store';
import { ColorSchemeContext } from '../../hooks/layout/use-theme-colors';
import type { SessionPhase } from '../../services/session/session-phase';
import { CreateVaultScreen } from '../entry/CreateVaultScreen';
import { LocationPickerScreen } from '../entry/LocationPickerScreen';
import { UnlockScreen } from '../entry/UnlockScreen';
import { SelfTestGate } from '../support/SelfTestGate';
import { SwapGate } from '../swap/SwapGate';
import { BackgroundCover } from './BackgroundCover';
import { VaultNavigator } from './VaultNavigator';

function EntryScreen({ phase }: { readonly phase: SessionPhase }): ReactElement | null {
  switch (phase.name) {
    case 'choosingLocation':
      return <LocationPickerScreen phase={phase} />;
    case 'creating':
      return <CreateVaultScreen source={phase.source} />;
    case 'locked':
      return (
        <SwapGate source={phase.source} status={phase.status}>
          <UnlockScreen source={phase.source} status={phase.status} />
        </SwapGate>
      );
    default:
      return null;
  }
}

/** The entry screens are also the opaque cover above a vault whose lock is in progress. */
export function RootView(): ReactElement {
  const controller = useSessionController();
  const phase = useStore(controller.phase);
  const session = useStore(controller.mountedSession);
  const colorScheme = useContext(ColorSchemeContext);
  const isCovered = phase.name !== 'unlocked';

  const reportInteraction = useCallback(() => {
    session?.monitor.dispatchEvent('interaction');
    // As a capture handler, this leaves the touch to its target.
    return false;
  }, [session]);

  useEffect(() => Keyboard.dismiss(), [isCovered]);

  return (
    <View className="flex-1">
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {session && (
        <View
          collapsable={false}
          aria-hidden={isCovered}
          onStartShouldSetResponderCapture={reportInteraction}
          onMoveShouldSetResponderCapture={reportInteraction}
          className={`flex-1 ${isCovered ? 'web:invisible' : ''}`}
        >
          <InteractionContext value={reportInteraction}>
            <VaultNavigator session={session} />
          </InteractionContext>
        </View>
      )}
      <BackgroundCover />
      {isCovered && (
        <View testID="lock-cover" className="absolute inset-0 bg-background">
          <OverlayHost key={phase.name}>
            <SelfTestGate>
              <EntryScreen phase={phase} />
            </SelfTestGate>
          </OverlayHost>
        </View>
      )}
    </View>
  );
}
