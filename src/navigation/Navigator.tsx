import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import OverlayHost from '../components/overlay/OverlayHost';
import { useWorkspaceIfAny } from '../context/WorkspaceContext';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { useConsentAtLaunch } from '../screens/workspaces/connect/useConsent';
import { useLook } from '../theme/look';
import { useSize } from '../theme/size';
import { pilot } from './go';
import LibraryTabs from './LibraryTabs';
import { linking } from './linking';
import { pages, setUpPages } from './pages';
import type { Routes } from './routes';
import { inScene } from './Scene';
import Shell from './shell/Shell';

const Stack = createNativeStackNavigator<Routes>();

/** The route only says which note is open. The shell draws it, in the one editor that it keeps warm. */
const NoteRoute = () => null;

const screensFor = (list: typeof pages | typeof setUpPages) =>
  list.map(({ name, screen }) => (
    <Stack.Screen key={name} name={name} component={screen} />
  ));

export default function Navigator() {
  const ws = useWorkspaceIfAny();
  const { colors, dark } = useLook();
  const phone = useSize() === 'phone';
  const slides = !useReducedMotion() && phone;
  useConsentAtLaunch();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [colors, dark],
  );

  return (
    <NavigationContainer
      ref={pilot}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator
          layout={({ state, children }) => (
            <Shell state={state}>{children}</Shell>
          )}
          screenLayout={inScene}
          screenOptions={{
            headerShown: false,
            animation: slides ? 'default' : 'none',
          }}
        >
          {ws ? (
            <Stack.Group navigationKey={ws.id}>
              <Stack.Screen name="Library" component={LibraryTabs} />
              <Stack.Screen
                name="Note"
                component={NoteRoute}
                options={{ animation: 'none' }}
              />
              {screensFor(pages)}
            </Stack.Group>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Stack.Group navigationKey={ws?.id ?? 'none'}>
            {screensFor(setUpPages)}
          </Stack.Group>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
