import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePaymentInstructions } from '@data/queries/paymentDetails';
import type { Fixture } from '@domain/contracts';
import { Button, Column, Divider } from '@ui/shared/components';
import { useOpenUrl } from '@ui/shared/hooks/useOpenUrl';
import { spacing } from '@ui/shared/theme';

import { listPaymentFields } from '../listPaymentFields';
import { PaymentFieldRow } from './PaymentFieldRow';
import { PaymentInstructionsFallback } from './PaymentInstructionsFallback';

type PaymentInstructionsPanelProps = { fixture: Fixture; isLinkPrefilled?: boolean };

export function PaymentInstructionsPanel({
  fixture,
  isLinkPrefilled = true,
}: PaymentInstructionsPanelProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const instructionsQuery = usePaymentInstructions(fixture.id);
  const instructions = instructionsQuery.data;

  if (!instructions) {
    return (
      <Column gap="md" style={styles.padded}>
        <PaymentInstructionsFallback
          query={instructionsQuery}
          organiserName={fixture.organiserName}
        />
      </Column>
    );
  }

  const linkUrl = isLinkPrefilled
    ? instructions.prefilledPaymentLinkUrl
    : instructions.paymentLinkUrl;
  return (
    <>
      {listPaymentFields(instructions).map((field, index) => (
        <Fragment key={field.name}>
          {index > 0 && <Divider />}
          <PaymentFieldRow {...field} />
        </Fragment>
      ))}
      {linkUrl !== null && (
        <Column style={[styles.padded, styles.link]}>
          <Button
            label={t('player.details.openLink')}
            icon="open-in-new"
            variant="tonal"
            size="small"
            onPress={() => openUrl(linkUrl)}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { padding: 14 },
  link: { paddingTop: spacing.xs },
});
