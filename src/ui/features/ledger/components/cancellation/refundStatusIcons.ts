import type { RefundStatus } from '@domain/refunds';
import type { IconName } from '@ui/shared/components';
import type { Tone } from '@ui/shared/theme';

export const REFUND_STATUS_ICONS: Record<RefundStatus, { icon: IconName; tone: Tone }> = {
  refundDue: { icon: 'cash-refund', tone: 'warning' },
  claimed: { icon: 'bank-outline', tone: 'neutral' },
  settled: { icon: 'check-decagram', tone: 'primary' },
};
