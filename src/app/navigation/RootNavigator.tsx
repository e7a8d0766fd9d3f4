import { useContext, useMemo, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import app from '../../../app.json';
import { SyncAnnouncer } from '../../features/sync';
import { AccountContext, useDevice } from '../../shared/hooks';
import { Palette } from '../../theme';
import { HomeTabs } from './HomeTabs';
import { NewReleaseBanner } from './NewReleaseBanner';
import { routesFor } from './routes';
import { Scene } from './Scene';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: Palette.brand,
    background: Palette.page,
    text: Palette.ink,
  },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, and so would a stroke of a signature.
  fullScreenGestureEnabled: false,
};

/** The stack leaves the screen behind a transparent one alone, so its `Scene` can hide it. */
const WITH_SCENES = {
  screenOptions: { ...SCREEN_OPTIONS, presentation: 'transparentModal' },
  screenLayout: ({ children }: { children: ReactNode }) => (
    <Scene>{children}</Scene>
  ),
} as const;

export function RootNavigator() {
  const account = useContext(AccountContext);
  const { coveredStyle } = useDevice().views;
  const audience = account?.user.role ?? 'signedOut';
  const { tabs, stack, linking } = useMemo(
    () => routesFor(audience),
    [audience],
  );

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <NewReleaseBanner />
      <NavigationContainer
        theme={THEME}
        linking={linking}
        documentTitle={{
          formatter: options =>
            [options?.title, app.displayName].filter(Boolean).join(' · '),
        }}
      >
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          {...(coveredStyle && WITH_SCENES)}
        >
          {tabs.length > 0 && (
            <Stack.Screen name="Home">
              {() => <HomeTabs tabs={tabs} />}
            </Stack.Screen>
          )}
          {stack.map(({ name, screen }) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Navigator>
        {account && <SyncAnnouncer />}
      </NavigationContainer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: Palette.page },
});
