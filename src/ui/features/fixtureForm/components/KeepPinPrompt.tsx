import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '@ui/shared/components';
import { colors } from '@ui/shared/theme';

type KeepPinPromptProps = { onKeep: () => void; onRemove: () => void };

export function KeepPinPrompt({ onKeep, onRemove }: KeepPinPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.prompt}>
      <Column aria-live="polite">
        <Text variant="labelSmall" color="warningText">
          {t('fixtureForm.pin.keepQuestion')}
        </Text>
        <Text variant="caption" color="warningText">
          {t('fixtureForm.pin.keepHint')}
        </Text>
      </Column>
      <Row canWrap>
        <Button
          isFlexible
          size="small"
          variant="onHeader"
          label={t('fixtureForm.pin.keep')}
          onPress={onKeep}
        />
        <Button
          isFlexible
          size="small"
          variant="onHeader"
          label={t('fixtureForm.pin.remove')}
          onPress={onRemove}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { padding: 14, backgroundColor: colors.warningContainer },
});
