import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, Icon, radii, spacing, Text, Touchable } from '../ui';
import type { Tab } from './tabs';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const color = isSelected ? 'text' : 'accentText';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${tab.name}, ${badgeCount} waiting` : tab.name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isSelected && styles.boldText}
      >
        {tab.name}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="micro" color="textOnDark" allowFontScaling={false} style={styles.boldText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => selectTab(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -1,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: spacing.xs },
  boldText: { fontFamily: fonts.bold },
  badge: {
    position: 'absolute',
    top: 5,
    left: '54%',
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
});
