import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from '../../i18n/language';
import { useSheetPreload } from '../../shared/components';
import { useIsDesk } from '../../shared/hooks';
import type { TabRoute } from '../../shared/routes';
import { Palette } from '../../theme';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator();

/** On its own, so that opening a screen over the tabs does not draw them again. */
function BannerStatusBar() {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

interface HomeTabsProps {
  tabs: TabRoute[];
}

export function HomeTabs({ tabs }: HomeTabsProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  useSheetPreload();
  const renderTabBar = (props: BottomTabBarProps) => (
    <TabBar {...props} tabs={tabs} />
  );

  return (
    <View
      style={[styles.home, !isDesk && styles.underBanner, { paddingTop: top }]}
    >
      {!isDesk && <BannerStatusBar />}
      <Tabs.Navigator
        backBehavior="history"
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isDesk ? 'top' : 'bottom',
        }}
      >
        {tabs.map(({ name, screen }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(`common.tabs.${name}`) }}
          >
            {() => <TabScene screen={screen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  home: { flex: 1, backgroundColor: Palette.card },
  underBanner: { backgroundColor: Palette.banner },
});
