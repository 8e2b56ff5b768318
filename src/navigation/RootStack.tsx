import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTranslator } from '@/i18n/useTranslator';
import { CatalogScreen } from '@/screens/home/CatalogScreen';
import { changePlace } from '@/store/session';
import { structureOf } from '@/structures';
import { useReducedMotion, useTheme } from '@/theme/useTheme';

import { laterScreen } from './laterScreens';
import { linking } from './linking';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();
const VisualizerScreen = laterScreen('VisualizerScreen');
const ExplanationScreen = laterScreen('ExplanationScreen');
const PreferencesScreen = laterScreen('PreferencesScreen');
const AboutScreen = laterScreen('AboutScreen');

export function RootStack({ onReady }: { onReady: () => void }): ReactNode {
  const { t, locale } = useTranslator();
  const { isDark, colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const container = useNavigationContainerRef<Routes>();

  const notePlace = (): void => {
    const route = container.getCurrentRoute();
    changePlace({ screen: route?.name ?? 'Home', ...route?.params });
  };

  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Nodori` : 'Nodori') }}
      onStateChange={notePlace}
      onReady={() => {
        notePlace();
        onReady();
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: reducedMotion ? 'fade' : 'default' }}>
        <Stack.Screen name="Home" component={CatalogScreen} />
        <Stack.Screen
          name="Visualizer"
          component={VisualizerScreen}
          options={({ route }) => ({
            title: structureOf(route.params.kind).texts[locale].name,
            // Swiping back starts only in the margin, where there is nothing to scrub or drag.
            fullScreenGestureEnabled: false,
            gestureResponseDistance: { end: 16 },
          })}
        />
        <Stack.Screen
          name="Explanation"
          component={ExplanationScreen}
          options={({ route }) => ({
            title: `${structureOf(route.params.kind).texts[locale].name} · ${t('edit.explain')}`,
          })}
        />
        <Stack.Screen
          name="Settings"
          component={PreferencesScreen}
          options={{ title: t('settings.title') }}
        />
        <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title') }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
