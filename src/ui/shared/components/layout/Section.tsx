import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@ui/shared/theme';

import { Text } from '../primitives/Text';
import { Column, Row } from './Flex';

type SectionProps = { title: string; trailing?: ReactNode; children?: ReactNode };

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.header}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {trailing}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.xxl },
});
