import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, heights, MOTION_DURATION_MS, radii, spacing } from '@ui/shared/theme';

import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { IsSheetOpenContext } from './SheetHost';

/** Clears the tallest `ScreenFooter` and the tab bar. */
const BOTTOM_OFFSET = 128;

export type ToastContent = { message: string; isError?: boolean; onUndo?: () => void };

type ToastProps = ToastContent & { onDismiss: () => void };

export function Toast({ message, isError = false, onUndo, onDismiss }: ToastProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const position = use(IsSheetOpenContext)
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };

  function handleUndo(): void {
    onDismiss();
    onUndo?.();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.toast, position]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'onHeaderWarning' : 'onHeaderAccent'}
        size={20}
      />
      <Text variant="caption" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {onUndo ? (
        <Touchable label={t('common.undo')} onPress={handleUndo} style={styles.undoButton}>
          <Text variant="labelSmall" color="onHeaderAccent">
            {t('common.undo')}
          </Text>
        </Touchable>
      ) : (
        <IconButton
          icon="close"
          size={18}
          color="outlineStrong"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: heights.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.textPrimary,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 14 },
  undoButton: {
    minHeight: heights.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
