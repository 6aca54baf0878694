import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { clearImageCache } from './components/media/PrivateImage';
import { ThemeScope } from './components/primitives/ThemeScope';
import './global.css';
import { LocaleContext } from './hooks/app/use-locale';
import { PlatformContext } from './hooks/app/use-platform';
import { usePreferredLocale } from './hooks/app/use-preferred-locale';
import { SessionControllerContext } from './hooks/session/use-session-controller';
import { useStore } from './hooks/app/use-store';
import { WaitingFilesContext } from './hooks/app/use-waiting-files';
import { clearTownCache } from './lib/places/town-list';
import type { Platform } from './ports/platform';
import type { SourceFile } from './ports/source-files';
import { FEATURES } from './screens/features';
import { ErrorBoundary } from './screens/root/ErrorBoundary';
import { RootView } from './screens/root/RootView';
import { SessionController } from './services/session/session-controller';
import { createStore, type Store } from './services/store';
import { MONO_FONT_FAMILY } from './theme';

const FONTS = { ...Feather.font, [MONO_FONT_FAMILY]: JetBrainsMono_400Regular };
const FILL_STYLE = { flex: 1 };

void SplashScreen.preventAutoHideAsync();

function AppFrame({ controller }: { readonly controller: SessionController }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isStarting = useStore(controller.phase).name === 'starting';
  const locale = usePreferredLocale();
  const isReady = !isStarting && locale !== null && (areFontsLoaded || fontError !== null);
  const { appearance } = useStore(controller.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <ThemeScope
      colorScheme={appearance === 'system' ? systemScheme : appearance}
      className="flex-1 bg-background"
    >
      {/* An edge-to-edge window is not resized for the keyboard, so the whole app is. */}
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        <SafeAreaProvider>
          <ErrorBoundary
            onError={() => controller.lockVault()}
            onRestart={() => controller.refreshStatus()}
          >
            {isReady && (
              <LocaleContext value={locale}>
                <RootView />
              </LocaleContext>
            )}
          </ErrorBoundary>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </ThemeScope>
  );
}

interface AppState {
  readonly controller: SessionController;
  readonly waitingFiles: Store<readonly SourceFile[]>;
}

const statesByPlatform = new WeakMap<Platform, AppState>();

async function clearProcessCaches(): Promise<void> {
  clearTownCache();
  await clearImageCache();
}

/**
 * Android mounts `App` again in the same process when it recreates the activity. A second
 * controller would purge temporary files and unlock while the first one was still saving.
 */
function getAppState(platform: Platform): AppState {
  const state = statesByPlatform.get(platform) ?? {
    controller: new SessionController(platform, clearProcessCaches),
    waitingFiles: createStore<readonly SourceFile[]>([]),
  };
  statesByPlatform.set(platform, state);
  return state;
}

export function App({ platform }: { readonly platform: Platform }): ReactElement {
  const { controller, waitingFiles } = getAppState(platform);
  useEffect(() => controller.startApp(), [controller]);

  return (
    <PlatformContext value={platform}>
      <SessionControllerContext value={controller}>
        <WaitingFilesContext value={waitingFiles}>
          <GestureHandlerRootView style={FILL_STYLE}>
            <AppFrame controller={controller} />
          </GestureHandlerRootView>
          {FEATURES.map(
            ({ AppTasks }, featureIndex) => AppTasks && <AppTasks key={featureIndex} />,
          )}
        </WaitingFilesContext>
      </SessionControllerContext>
    </PlatformContext>
  );
}
