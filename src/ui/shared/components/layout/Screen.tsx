import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@ui/shared/theme';

import { MARKINGS_HEIGHT, PitchMarkings } from '../graphics/PitchMarkings';
import { OfflineBanner } from '../states/OfflineBanner';
import { type HeaderStyle, MARKINGS_HEIGHT_ABOVE_HERO } from './ScreenHero';
import { TopBar, type TopBarProps } from './TopBar';

type ScreenProps = TopBarProps & {
  /** Makes the top of the screen dark. Continue it with a `ScreenHero` of the same style. */
  headerStyle?: HeaderStyle;
  hasTopBar?: boolean;
  children: ReactNode;
};

/** The frame of every screen: status bar, offline banner, top bar and keyboard avoidance. */
export function Screen({
  headerStyle,
  hasTopBar = true,
  children,
  ...topBarProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundColor = colors[headerStyle?.color ?? 'background'];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle={headerStyle ? 'light-content' : 'dark-content'} />}
      <View style={[styles.header, { paddingTop: insets.top, backgroundColor }]}>
        {headerStyle && (
          <PitchMarkings
            sport={headerStyle.sport}
            bottom={MARKINGS_HEIGHT_ABOVE_HERO - MARKINGS_HEIGHT}
          />
        )}
        <OfflineBanner />
        {hasTopBar && <TopBar {...topBarProps} color={headerStyle ? 'onHeader' : 'textPrimary'} />}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  // The overlap prevents a hairline above `ScreenHero` at a fractional pixel density.
  header: { marginBottom: -1 },
});
