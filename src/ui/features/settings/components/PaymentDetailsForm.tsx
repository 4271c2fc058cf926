import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PaymentDetailsInput } from '@domain/contracts';
import { formatInGroupsOfFour, formatSortCode } from '@domain/grouping';
import { Column, FormScreen, Icon, Notice, Row, Section } from '@ui/shared/components';

import { usePaymentDetailsForm } from '../hooks/usePaymentDetailsForm';
import { PaymentField } from './PaymentField';
import { PrivacyNote } from './PrivacyNote';
import { ReferenceExample } from './ReferenceExample';

function BankTransferFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.paymentForm.bankSection')}>
      <PaymentField
        name="accountName"
        nextName="sortCode"
        hint={t('settings.paymentForm.accountNameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <PaymentField
            name="sortCode"
            nextName="accountNumber"
            placeholder={t('settings.paymentForm.sortCodePlaceholder')}
            inputMode="numeric"
            formatNumber={formatSortCode}
          />
        </Column>
        <Column isFlexible>
          <PaymentField
            name="accountNumber"
            nextName="iban"
            placeholder={t('settings.paymentForm.accountNumberPlaceholder')}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <PaymentField
        name="iban"
        nextName="paymentLinkUrl"
        hint={t('settings.paymentForm.ibanHint')}
        autoCapitalize="characters"
        formatNumber={formatInGroupsOfFour}
      />
    </Section>
  );
}

type PaymentDetailsFormProps = { squadId: string; details: PaymentDetailsInput | null };

export function PaymentDetailsForm({ squadId, details }: PaymentDetailsFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm } = usePaymentDetailsForm(squadId, details);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('settings.payment.title')}
        submitLabel={t('settings.paymentForm.save')}
        formState={form.formState}
        onSubmit={submitForm}
      >
        <Notice icon="hand-coin-outline" message={t('settings.paymentForm.introduction')} />
        <BankTransferFields />
        <Section title={t('settings.paymentForm.linkSection')}>
          <PaymentField
            name="paymentLinkUrl"
            nextName="referenceHint"
            placeholder={t('settings.paymentForm.paymentLinkPlaceholder')}
            hint={t('settings.paymentForm.paymentLinkHint')}
            leading={<Icon name="link-variant" size={20} color="textSecondary" />}
            autoCapitalize="none"
            inputMode="url"
          />
        </Section>
        <Section title={t('settings.paymentForm.referenceSection')}>
          {/* The example is above its field, where the keyboard cannot cover it. */}
          <ReferenceExample />
          <PaymentField
            name="referenceHint"
            placeholder={t('settings.paymentForm.referencePlaceholder')}
            autoCapitalize="characters"
          />
        </Section>
        <PrivacyNote />
      </FormScreen>
    </FormProvider>
  );
}
