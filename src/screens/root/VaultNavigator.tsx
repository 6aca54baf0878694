import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import {
  memo,
  useContext,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { OverlayHost } from '../../components/feedback/OverlayHost';
import { ThemeScope } from '../../components/primitives/ThemeScope';
import { useLocale } from '../../hooks/app/use-locale';
import { useStore } from '../../hooks/app/use-store';
import { ScreenActiveContext } from '../../hooks/navigation/use-is-screen-active';
import { SessionContext } from '../../hooks/session/use-session';
import { ColorSchemeContext, useThemeColors } from '../../hooks/layout/use-theme-colors';
import type { VaultRouteParams } from '../../hooks/navigation/use-vault-navigation';
import { resumeOperations } from '../../services/operations/resumable-operations';
import { getGuestView } from '../../services/session/guest-view';
import type { UnlockedSession } from '../../services/session/unlocked-session';
import { FEATURES, OPERATION_DEFINITIONS } from '../features';
import { GuestScreen } from '../guest/GuestScreen';
import { OperationCards } from './OperationCards';
import { useReturnPoint } from './use-return-point';
import { ViewerGate } from './ViewerGate';

type RouteName = keyof VaultRouteParams;

const Stack = createNativeStackNavigator<VaultRouteParams>();

const INITIAL_ROUTE = 'Gallery';

/** A new language renders the screen again. Mounting it again would discard its state. */
function withLocale(Screen: ComponentType): ComponentType {
  return function LocalizedScreen(props) {
    useLocale();
    return <Screen {...props} />;
  };
}

const ROUTES = FEATURES.flatMap(({ routes }) => Object.entries(routes)).map(
  ([name, Screen]) => [name as RouteName, withLocale(Screen as ComponentType)] as const,
);

const DARK_ROUTES: ReadonlySet<string> = new Set<RouteName>([
  'Viewer',
  'Camera',
  'Scan',
  'Trace',
  'Enhance',
  'Compare',
  'Faces',
]);

interface ScreenFrameProps {
  readonly routeName: string;
  readonly children: ReactNode;
}

function ScreenFrame({ routeName, children }: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const appScheme = useContext(ColorSchemeContext);
  return (
    <ScreenActiveContext value={isFocused}>
      <ThemeScope
        colorScheme={DARK_ROUTES.has(routeName) ? 'dark' : appScheme}
        collapsable={false}
        aria-hidden={!isFocused}
        className={`flex-1 bg-background ${isFocused ? '' : 'web:invisible'}`}
      >
        {children}
      </ThemeScope>
    </ScreenActiveContext>
  );
}

const VaultStack = memo(function VaultStack(): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={INITIAL_ROUTE}
      screenLayout={({ route, children }) => (
        <ScreenFrame routeName={route.name}>
          {route.name === 'Viewer' ? (
            <ViewerGate itemId={(route.params as VaultRouteParams['Viewer']).itemId}>
              {children}
            </ViewerGate>
          ) : (
            children
          )}
        </ScreenFrame>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        // A covered screen keeps its layout; at zero size, FlashList would render every item.
        presentation: 'transparentModal',
        animation: DARK_ROUTES.has(route.name) ? 'fade' : 'slide_from_right',
      })}
    >
      {ROUTES.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
});

/** Everything that exists only while a vault is unlocked. */
export function VaultNavigator({ session }: { readonly session: UnlockedSession }): ReactElement {
  const { background } = useThemeColors();
  const [isReady, setIsReady] = useState(false);
  const { initialState, recordRoutes } = useReturnPoint(session);
  const [routeName, setRouteName] = useState(initialState?.routes.at(-1)?.name ?? INITIAL_ROUTE);
  const guestItems = useStore(getGuestView(session));
  const isDarkRoute = guestItems !== null || DARK_ROUTES.has(routeName);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  async function startTasks(): Promise<void> {
    await resumeOperations(session, OPERATION_DEFINITIONS);
    // A new activity can mount a session that is already locking, which starts no task.
    setIsReady(!session.signal.aborted);
  }

  function handleStateChange(state: NavigationState | undefined): void {
    setRouteName(state?.routes[state.index]?.name ?? INITIAL_ROUTE);
    recordRoutes(state?.routes ?? []);
    // The back button and screen readers navigate without a touch.
    session.monitor.dispatchEvent('interaction');
  }

  return (
    <SessionContext value={session}>
      <NavigationContainer
        theme={theme}
        initialState={initialState}
        documentTitle={{ enabled: false }}
        onReady={() => void startTasks()}
        onStateChange={handleStateChange}
      >
        {guestItems ? (
          <GuestScreen items={guestItems} />
        ) : (
          <OverlayHost
            cards={
              <OperationCards session={session} routeName={routeName} isMediaScreen={isDarkRoute} />
            }
            colorScheme={isDarkRoute ? 'dark' : undefined}
          >
            <VaultStack />
            {FEATURES.map(
              ({ StatusNotices }, featureIndex) =>
                StatusNotices && <StatusNotices key={featureIndex} />,
            )}
            {isReady &&
              FEATURES.map(
                ({ SessionTasks }, featureIndex) =>
                  SessionTasks && <SessionTasks key={featureIndex} />,
              )}
          </OverlayHost>
        )}
        {isDarkRoute && <StatusBar style="light" />}
      </NavigationContainer>
    </SessionContext>
  );
}
