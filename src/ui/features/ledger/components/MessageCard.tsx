import type { ReactNode } from 'react';

import { Card, Column, type IconName, IconTile, Row, Text } from '@ui/shared/components';
import type { Tone } from '@ui/shared/theme';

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
