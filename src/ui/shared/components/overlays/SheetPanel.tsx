import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlatform } from '@platform/context';
import { useRequiredContext } from '@platform/useRequiredContext';
import { colors, MOTION_DURATION_MS, radii, spacing } from '@ui/shared/theme';

import { Touchable } from '../primitives/Touchable';
import { RegisterSheetContext } from './SheetHost';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export type SheetProps = {
  isOpen: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
};

export function SheetPanel({ isOpen, label, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { backButton } = usePlatform();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const registerSheet = useRequiredContext(RegisterSheetContext);
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, TIMING));
    if (!isOpen) {
      Keyboard.dismiss();
      return undefined;
    }
    const unregisterSheet = registerSheet();
    const restoreBackButton = backButton.intercept(() => handleBackPress());
    return () => {
      unregisterSheet();
      restoreBackButton();
    };
  }, [backButton, isOpen, openProgress, registerSheet]);

  const dragGesture = usePanGesture({
    onUpdate: event => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      dragDistance.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Touchable
          label={t('common.close')}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View style={[styles.panel, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // The negative margin extends the drag area over the sheet's heading.
  dragArea: { zIndex: 1, height: 48, marginBottom: -24, alignItems: 'center' },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
