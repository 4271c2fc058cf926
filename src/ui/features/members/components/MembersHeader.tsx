import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MEMBER_COUNT } from '@domain/members';
import { Button, Notice, Row, Text } from '@ui/shared/components';

type MembersHeaderProps = { memberCount: number; onInvite?: () => void };

export function MembersHeader({ memberCount, onInvite }: MembersHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('members.count', { count: memberCount })}
        </Text>
        {onInvite && (
          <Button
            label={t('members.invite.action')}
            icon="account-plus-outline"
            size="small"
            onPress={onInvite}
          />
        )}
      </Row>
      {memberCount >= MAX_MEMBER_COUNT && (
        <Notice
          icon="account-group-outline"
          tone="warning"
          message={t('errors.codes.squad_full')}
        />
      )}
    </>
  );
}
