export const balances = {
  owes: 'Owes {{amount}}',
  refund: 'Refund {{amount}}',
  paidUp: 'Paid up',
  request: {
    summary: "Hi {{name}}, there's {{amount}} to pay for {{squadName}}:",
    accountName: 'Pay to: {{value}}',
    sortCode: 'Sort code: {{value}}',
    accountNumber: 'Account number: {{value}}',
    iban: 'IBAN: {{value}}',
    reference: 'Reference: {{value}}',
    paymentLink: 'Payment link: {{value}}',
  },
} as const;
