import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@ui/shared/theme';

import { Text } from '../primitives/Text';
import { Column, Row } from './Flex';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text variant="heading" role="heading">
      {title}
    </Text>
  );
}

type SectionProps = { title: string; trailing?: ReactNode; children?: ReactNode };

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.header}>
        <SectionTitle title={title} />
        {trailing}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.xxl },
});
