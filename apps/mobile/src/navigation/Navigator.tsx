import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from '../lib/motion';
import { colors } from '../lib/theme';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { later } from './later';
import type { StackRoutes } from './routes';
import { inScene, STACK_PRESENTATION } from './Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page, border: colors.border },
};

const SIGNED_IN_ROUTES = [
  'VideoSearch',
  'MyVideos',
  'Player',
  'Book',
  'WordLists',
  'Memory',
  'Review',
  'Podcast',
  'Countries',
  'Scenes',
  'Lesson',
  'Dialogue',
  'Patterns',
  'Pattern',
  'Game',
  'GameResult',
  'Paywall',
] as const;
const signedInScreens = SIGNED_IN_ROUTES.map((name) => (
  <Stack.Screen key={name} name={name} component={later(name)} />
));

export function Navigator({ start }: { start: 'Onboarding' | 'SignIn' | 'Tabs' }) {
  const { t } = useTranslation();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator
        initialRouteName={start}
        screenLayout={inScene}
        screenOptions={{ headerShown: false, animation, presentation: STACK_PRESENTATION }}
      >
        {start === 'Tabs' ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {signedInScreens}
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
