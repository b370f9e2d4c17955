import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { useTheme } from '@/hooks/useTheme';
import type { TabParamList } from '@/navigation/routes';
import { TabBarItem } from '@/navigation/TabBarItem';

/** Shows a tab's numeric `tabBarBadge` option as a red count. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors, shadows } = useTheme();
  const height = useTabBarHeight();

  function selectTab(route: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, styles.corners, { height, paddingBottom: insets.bottom, boxShadow: shadows.bar }]}
    >
      {Platform.OS === 'ios' ? (
        <BlurView tint="systemChromeMaterial" intensity={100} style={[styles.background, styles.corners]} />
      ) : (
        <View style={[styles.background, styles.corners, { backgroundColor: colors.card }]} />
      )}
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          routeName={route.name as keyof TabParamList}
          selected={index === state.index}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row', paddingHorizontal: spacing.xs },
  corners: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  background: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
