import { Pressable, StyleSheet, View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import app from '../../../app.json';
import { useTranslation } from '../../i18n/language';
import { Icon, Logo, Text } from '../../shared/components';
import { useIsDesk } from '../../shared/hooks';
import type { TabRoute } from '../../shared/routes';
import { Corner, Palette, Size, Space } from '../../theme';

interface TabBarProps extends BottomTabBarProps {
  tabs: TabRoute[];
}

/** At the bottom of a phone, and a top bar with the name on a desk. */
export function TabBar({ tabs, state, navigation, insets }: TabBarProps) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const look = isDesk ? desk : phone;
  const activeInk = isDesk ? Palette.onDark : Palette.brandText;

  return (
    <View
      role="navigation"
      style={[look.bar, !isDesk && { paddingBottom: insets.bottom }]}
    >
      {isDesk && (
        <View style={desk.brand}>
          <Logo />
          <Text variant="title">{app.displayName}</Text>
        </View>
      )}
      <View role="tablist" style={look.tabs}>
        {tabs.map(({ name, tabIcon }, index) => {
          const isActive = index === state.index;
          const ink = isActive ? activeInk : Palette.quietInk;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() =>
                navigation.navigate(name, state.routes[index]?.params)
              }
              style={({ pressed }) => [
                look.tab,
                pressed && phone.pressed,
                isActive && look.active,
              ]}
            >
              <Icon name={tabIcon} size={24} colour={ink} />
              <Text
                variant={isDesk ? 'strong' : 'caption'}
                colour={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const phone = StyleSheet.create({
  bar: {
    backgroundColor: Palette.card,
    borderTopColor: Palette.line,
    borderTopWidth: 1,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: Size.mainAction,
    borderTopColor: Palette.clear,
    borderTopWidth: 3,
  },
  active: { borderTopColor: Palette.brand },
  pressed: { backgroundColor: Palette.pressed },
});

const desk = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: Size.list,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  tabs: { flexDirection: 'row', gap: Space.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    paddingHorizontal: Space.lg,
    borderRadius: Corner.control,
  },
  active: { backgroundColor: Palette.brand },
});
