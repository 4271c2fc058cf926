import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddGuestSheet } from '@ui/features/guests/components/AddGuestSheet';
import { Button, Row } from '@ui/shared/components';
import { useScaledWidth } from '@ui/shared/hooks/useScaledWidth';
import { useShareText } from '@ui/shared/hooks/useShareText';

import { describeLineUp } from '../../describeLineUp';
import type { AttendeeListProps } from '../../types';

const MIN_WIDTH_FOR_ICONS = 385;

function ToolbarButton({ icon, ...props }: ComponentProps<typeof Button>): ReactNode {
  const hasIcon = useScaledWidth() >= MIN_WIDTH_FOR_ICONS;
  return (
    <Button
      {...props}
      icon={hasIcon ? icon : undefined}
      variant="secondary"
      size="small"
      isFlexible
    />
  );
}

export function LedgerToolbar({ fixture, attendees }: AttendeeListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareText = useShareText();
  const [isGuestSheetOpen, setIsGuestSheetOpen] = useState(false);

  return (
    <Row canWrap>
      <ToolbarButton
        label={t('ledger.toolbar.addGuest')}
        icon="account-plus-outline"
        onPress={() => setIsGuestSheetOpen(true)}
      />
      {fixture.status === 'scheduled' && (
        <ToolbarButton
          label={t('ledger.toolbar.guestQr')}
          accessibilityLabel={t('ledger.toolbar.showGuestQr')}
          icon="qrcode"
          onPress={() => navigation.navigate('GuestQr', { fixtureId: fixture.id })}
        />
      )}
      <ToolbarButton
        label={t('ledger.toolbar.share')}
        icon="share-variant-outline"
        onPress={() => shareText(describeLineUp(fixture, attendees))}
      />
      <AddGuestSheet
        fixture={fixture}
        isOpen={isGuestSheetOpen}
        onClose={() => setIsGuestSheetOpen(false)}
      />
    </Row>
  );
}
