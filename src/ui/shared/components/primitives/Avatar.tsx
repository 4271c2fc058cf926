import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitials } from '@domain/names';
import { avatarColors, fontFamilies, radii } from '@ui/shared/theme';

const MIN_SIZE_FOR_TWO_INITIALS = 36;

type AvatarProps = {
  /** Selects the colour: the user id, or the attendee id for a guest. */
  id: string;
  name: string;
  size?: number;
};

function selectAvatarColors(id: string): (typeof avatarColors)[number] {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

export function Avatar({ id, name, size = 40 }: AvatarProps): ReactNode {
  const { container, content } = selectAvatarColors(id);
  const fontSize = Math.max(12, size * 0.35);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: container }]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { color: content, fontSize }]}>
        {getInitials(name, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { fontFamily: fontFamilies.extraBold },
});
