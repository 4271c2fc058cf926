import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { colors, radii } from '@ui/shared/theme';

const QUIET_ZONE_RATIO = 0.1;

type QrCodeProps = {
  url: string;
  label: string;
  /** The outer width, including the quiet zone that scanners need. */
  size: number;
};

export function QrCode({ url, label, size }: QrCodeProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, { width: size, height: size }]}
    >
      <QRCodeSvg value={url} size={size * (1 - 2 * QUIET_ZONE_RATIO)} color={colors.textPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
