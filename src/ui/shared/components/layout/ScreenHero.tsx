import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '@ui/shared/theme';

import { PitchMarkings } from '../graphics/PitchMarkings';

/** `Screen` draws this much of the markings behind its top bar, and the hero draws the rest. */
export const MARKINGS_HEIGHT_ABOVE_HERO = 150;
const CARD_OVERLAP = 28;
const OVERSCROLL_HEIGHT = 1000;

export type HeaderStyle = { color: 'header' | 'headerCancelled'; sport?: string };

type ScreenHeroProps = ViewProps & { headerStyle: HeaderStyle };

/** The scrolling part of a dark header. The content that follows overlaps its bottom edge. */
export function ScreenHero({ headerStyle, style, children }: ScreenHeroProps): ReactNode {
  const backgroundColor = colors[headerStyle.color];
  return (
    <View style={[styles.hero, { backgroundColor }, style]}>
      <View style={[styles.overscrollFill, { backgroundColor }]} />
      <PitchMarkings sport={headerStyle.sport} top={-MARKINGS_HEIGHT_ABOVE_HERO} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP + spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
});
