import type { ReactNode } from 'react';

import { Column } from '../layout/Flex';
import { Text } from './Text';

type CentredHeadingProps = { title: string; message?: string };

export function CentredHeading({ title, message }: CentredHeadingProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}
