import type { PlayerPaymentStatus } from '@domain/playerStatus';

export const player = {
  question: 'Are you playing?',
  availability: { in: 'In', out: 'Out' },
  fullMessage: {
    pending: "We'll tell you if a place comes free.",
    out: 'You can change to In if a place comes free.',
  },
  playersIn: {
    title: "Who's in",
    completedTitle: 'Who played',
    open: '{{title}}, {{attendance}}',
    ownName: '{{name}} (you)',
    placesLeft_one: '{{attendance}} · 1 place left',
    placesLeft_other: '{{attendance}} · {{count}} places left',
  },
  cancellation: {
    title: "This one's off",
    message: "{{organiser}} cancelled it, so there's nothing to pay.",
    seeOtherFixtures: 'See other fixtures',
  },
  restriction: {
    notInvited: {
      title: "You weren't on this fixture",
      message: 'It kicked off before you joined the squad.',
    },
    removed: {
      title: "You're off this fixture",
      message: 'If that seems wrong, ask {{organiser}} to put you back on.',
    },
  },
  finalReply: {
    in: "You're in",
    played: 'You played',
    out: 'You were out',
    pending: "You didn't reply",
    message: 'Replies closed at kick-off. {{organiser}} can still change yours.',
  },
  payment: {
    unpaid: { title: '{{remainder}}', message: 'Pay {{organiser}} directly' },
    payableInAdvance: {
      title: '{{remainder}}',
      message: "If you're in, pay {{organiser}} directly",
    },
    underpaid: {
      title: '{{remainder}}',
      message: "You've paid {{sent}} of {{fee}}. Pay {{organiser}} the rest.",
    },
    claimed: { title: '{{sent}} sent', message: 'Waiting for {{organiser}} to confirm' },
    claimedBelowFee: {
      title: '{{sent}} sent',
      message: 'The fee is now {{fee}}. Send {{organiser}} the other {{remainder}}.',
    },
    claimedWithoutCharge: { title: '{{sent}} sent', message: 'Ask {{organiser}} about a refund' },
    paid: { title: '{{sent}} paid', message: '{{organiser}} has your payment' },
    refundDue: {
      title: '{{refund}} refund due',
      message: 'Ask {{organiser}} to send it back to you',
    },
    waived: { title: 'Nothing to pay', message: '{{organiser}} has waived your fee' },
    out: { title: 'Nothing to pay', message: "You only pay when you're in" },
    pendingWhileFull: { title: 'Nothing to pay yet', message: 'Wait for a place before you pay' },
    pendingAfterKickoff: {
      title: 'Nothing to pay',
      message: 'If you played, ask {{organiser}} to mark you as in',
    },
  } satisfies Record<PlayerPaymentStatus, { title: string; message: string }>,
  claim: "I've paid",
  claimConfirmation: "We'll let {{organiser}} know you've paid",
  details: {
    show: 'Payment details',
    hide: 'Hide payment details',
    openLink: 'Open payment link',
    offline: "The payment details will load as soon as you're back online.",
    missingTitle: 'No payment details yet',
    missingMessage: "They'll be here once {{organiser}} adds them.",
    amount: { label: 'Amount', copy: 'Copy amount, {{value}}' },
    accountName: { label: 'Account name', copy: 'Copy account name, {{value}}' },
    sortCode: { label: 'Sort code', copy: 'Copy sort code, {{value}}' },
    accountNumber: { label: 'Account number', copy: 'Copy account number, {{value}}' },
    iban: { label: 'IBAN', copy: 'Copy IBAN, {{value}}' },
    reference: { label: 'Reference', copy: 'Copy reference, {{value}}' },
  },
} as const;
