import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '@ui/shared/components';
import { type ColorName, typography } from '@ui/shared/theme';

const FULL_SIZE_SCREEN_WIDTH = 390;

/** A display heading that shrinks with the screen's width, so that it keeps its line breaks. */
export function Headline({ text, color }: { text: string; color?: ColorName }): ReactNode {
  const scale = Math.min(1, useSafeAreaFrame().width / FULL_SIZE_SCREEN_WIDTH);
  const { fontSize, lineHeight } = typography.display;
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text variant="display" role="heading" color={color} style={scaledStyle}>
      {text}
    </Text>
  );
}
