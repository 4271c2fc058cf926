import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorName, fontFamilies, heights, spacing } from '@ui/shared/theme';

import { IconButton, type IconButtonProps } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Row } from './Flex';

export type TopBarProps = {
  title?: string;
  backButton?: 'back' | 'close';
  action?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;
};

export function TopBar({
  title,
  backButton = 'back',
  action,
  color,
}: TopBarProps & { color: ColorName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="space-between" style={styles.bar}>
      <IconButton
        icon={backButton === 'back' ? 'chevron-left' : 'close'}
        size={backButton === 'back' ? 30 : 24}
        label={t(`common.${backButton}`)}
        color={color}
        onPress={navigation.goBack}
      />
      {title !== undefined && (
        <Text variant="label" role="heading" color={color} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      {action ? <IconButton {...action} color={color} /> : <View style={styles.spacer} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: heights.button, paddingHorizontal: spacing.sm },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 17 },
  spacer: { width: heights.touchTarget },
});
