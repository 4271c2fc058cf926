import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { type ColorName, colors } from '@ui/shared/theme';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
