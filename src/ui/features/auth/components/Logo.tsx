import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@ui/shared/theme';

const LOGO_SIZE = 44;

/** assets/logo.svg with its colours swapped, for the dark header. */
export function Logo(): ReactNode {
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.onHeaderAccent} />
      <G fill="none" stroke={colors.header} strokeWidth={3.5}>
        <Circle cx={32} cy={32} r={17} />
        <Path d="M32 0v15M32 49v15" />
        <Path
          d="m24.5 32.5 5.5 5.5 10-11"
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
