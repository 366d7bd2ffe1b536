import { isPastDeadline } from '@core/plans/plan';
import { Icon, type IconName } from '@ui/components/Icon';
import { fontFamilies } from '@ui/fonts';
import { useColors } from '@ui/theme';
import { radii } from '@ui/tokens';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../common/services';

const TAB_BAR_HEIGHT = 62;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Chart', icon: 'map-outline' },
  { name: 'plans', title: 'Plans', icon: 'clipboard-text-clock-outline' },
  { name: 'following', title: 'Follow', icon: 'binoculars' },
  { name: 'settings', title: 'Settings', icon: 'cog-outline' },
];

function TabIcon({ icon, isFocused }: { icon: IconName; isFocused: boolean }): ReactNode {
  const { action, mutedText } = useColors();
  return (
    <View style={[styles.iconPill, isFocused && { backgroundColor: action.container }]}>
      <Icon name={icon} color={isFocused ? action.main : mutedText} />
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { follow, clock } = useServices();
  const lateCount = useStore(
    follow.followedPlans,
    ({ data }) => data?.filter((plan) => isPastDeadline(plan, clock.getTime())).length,
  );

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: {
          backgroundColor: colors.danger.main,
          color: colors.danger.onMain,
          fontFamily: fontFamilies.bold,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
          borderColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => {
        const badge = (name === 'following' && lateCount) || undefined;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarBadge: badge,
              tabBarAccessibilityLabel: badge ? `${title} tab, ${badge} late` : `${title} tab`,
              tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  label: {
    fontFamily: fontFamilies.bold,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
    marginTop: 3,
  },
});
