import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SquadTabParams } from '@ui/app/navigation/types';
import { Icon, type IconName, Row, Text, Touchable } from '@ui/shared/components';
import { colors, radii, spacing } from '@ui/shared/theme';

type Tab = { name: keyof SquadTabParams; icon: IconName; selectedIcon: IconName };

const TABS: Tab[] = [
  { name: 'Fixtures', icon: 'calendar-month-outline', selectedIcon: 'calendar-month' },
  { name: 'Members', icon: 'account-group-outline', selectedIcon: 'account-group' },
  { name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

export function SquadTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = Math.max(insets.bottom, spacing.sm);
  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom }]}>
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`squad.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            label={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <Text variant="badge" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.successContainer },
});
