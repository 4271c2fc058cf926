import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row, Text, Touchable } from '@ui/shared/components';
import { heights, spacing } from '@ui/shared/theme';

type FixtureShortcutProps = {
  fixtureId: string;
  icon: IconName;
  message: string;
  actionLabel: string;
};

/** A row of a squad's card that opens a fixture on which the user has something to do. */
export function FixtureShortcut({
  fixtureId,
  icon,
  message,
  actionLabel,
}: FixtureShortcutProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${actionLabel}: ${message}`}
      onPress={() => navigation.navigate('Fixture', { fixtureId })}
    >
      <Row gap="xs" style={styles.row}>
        <Row justify="center" style={styles.icon}>
          <Icon name={icon} size={20} color="textSecondary" />
        </Row>
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        <Text variant="labelSmall" color="primary">
          {actionLabel}
        </Text>
        <Icon name="chevron-right" size={20} color="primary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: heights.touchTarget, padding: spacing.sm, paddingLeft: 14 },
  icon: { width: heights.touchTarget, marginRight: spacing.sm },
  message: { flex: 1 },
});
