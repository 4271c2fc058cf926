import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@ui/shared/theme';

import { PitchIllustration, type PitchIllustrationProps } from '../graphics/PitchIllustration';
import { Column } from '../layout/Flex';
import { CentredHeading } from '../primitives/CentredHeading';

type EmptyStateProps = PitchIllustrationProps & {
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <PitchIllustration icon={icon} tone={tone} />
      <CentredHeading title={title} message={message} />
      <Column gap="md" style={styles.buttons}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  buttons: { marginTop: spacing.sm },
});
