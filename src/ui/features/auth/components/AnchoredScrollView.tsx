import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

type AnchoredScrollViewProps = Pick<ViewProps, 'style' | 'children'> & {
  /** Content after `children`, which the keyboard may cover. */
  footer?: ReactNode;
};

/** Keeps the end of `children`, a field and its button, in view when the keyboard opens. */
export function AnchoredScrollView({
  footer,
  style,
  children,
}: AnchoredScrollViewProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [childrenHeight, setChildrenHeight] = useState(0);
  const scrollOffset = Math.max(0, childrenHeight - viewportHeight);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollView}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View style={style} onLayout={event => setChildrenHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
