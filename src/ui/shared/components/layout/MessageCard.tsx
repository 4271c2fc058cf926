import type { ReactNode } from 'react';

import type { Tone } from '@ui/shared/theme';

import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { Card } from './Card';
import { Column, Row } from './Flex';

type MessageCardProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
};

export function MessageCard({ icon, tone, title, message, children }: MessageCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
