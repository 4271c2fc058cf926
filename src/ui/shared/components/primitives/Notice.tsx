import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@ui/shared/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeProps = { icon: IconName; message: string; title?: string; tone?: Tone };

export function Notice({ icon, message, title, tone = 'primary' }: NoticeProps): ReactNode {
  const { content, container } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="labelSmall" color={content}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={content} style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.input },
  texts: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
});
