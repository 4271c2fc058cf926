import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@ui/shared/theme';

import { Column, Row } from '../layout/Flex';
import { Button } from '../primitives/Button';
import { CentredHeading } from '../primitives/CentredHeading';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { ErrorNotice } from '../states/ErrorNotice';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  icon: IconName;
  title: string;
  /** Names the consequence, in pounds or people. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error = null,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} label={title} onClose={onClose}>
      <Column gap="md" style={styles.header}>
        <Row justify="center">
          <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={56} />
        </Row>
        <CentredHeading title={title} message={message} />
      </Column>
      {children}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.notNow')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm, paddingTop: spacing.xs },
});
