import { type ComponentRef, createContext, type ReactNode, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@ui/shared/theme';

/** Leaves room below the focused field for its hint or error. */
const FIELD_CLEARANCE = 32;

export type ViewInstance = ComponentRef<typeof View>;

/** Receives the field that has the focus, or null when it loses it. */
export const SetFocusedFieldContext = createContext<(field: ViewInstance | null) => void>(() => {});

/** Keeps the focused field in view when the keyboard reduces the viewport. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewInstance>(null);
  const focusedField = useRef<ViewInstance>(null);
  const viewport = useRef({ height: Infinity, offset: 0 });

  const setFocusedField = useCallback((field: ViewInstance | null) => {
    focusedField.current = field;
    if (field === null || content.current === null) {
      return;
    }
    field.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_CLEARANCE - viewport.current.height;
      if (minOffset > viewport.current.offset) {
        scrollView.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }, []);

  function handleLayout(event: LayoutChangeEvent): void {
    viewport.current.height = event.nativeEvent.layout.height;
    setFocusedField(focusedField.current);
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={content} style={styles.content}>
        <SetFocusedFieldContext value={setFocusedField}>{children}</SetFocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: FIELD_CLEARANCE },
});
