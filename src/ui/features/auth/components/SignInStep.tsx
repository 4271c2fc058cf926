import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Column, type IconName, IconTile, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { AnchoredScrollView } from './AnchoredScrollView';
import { Headline } from './Headline';

type SignInStepProps = Pick<ViewProps, 'style' | 'children'> & {
  icon: IconName;
  title: string;
  message: ReactNode;
};

/** The layout of the screens that follow Sign in: an introduction above one field. */
export function SignInStep({ icon, title, message, style, children }: SignInStepProps): ReactNode {
  return (
    <AnchoredScrollView style={[styles.content, style]}>
      <Column gap="md">
        <IconTile icon={icon} tone="success" />
        <Headline text={title} />
        <Text color="textSecondary">{message}</Text>
      </Column>
      {children}
    </AnchoredScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
});
