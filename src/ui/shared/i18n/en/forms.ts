export const forms = {
  invalid: "That doesn't look right.",
  tooLong: 'Use {{maxLength}} characters or fewer.',
  discard: {
    title: 'Discard changes?',
    message: "What you've entered hasn't been saved.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  feeErrors: {
    required: "Enter a fee, or 0 if it's free.",
    notANumber: 'Use digits, like 5 or 4.50.',
    negative: "The fee can't be negative.",
    tooManyDecimals: 'Use at most 2 decimal places.',
    tooHigh: "The fee can't be more than £1,000.",
  },
  fieldErrors: {
    account_number_invalid: 'An account number has 8 digits.',
    account_number_required: 'Add the account number for this sort code.',
    control_character: 'Remove any tabs, line breaks or hidden characters.',
    iban_invalid: "That IBAN isn't valid. Check it for typos.",
    payment_link_invalid: "That isn't a web link.",
    payment_link_not_https: 'The link must start with https://',
    payment_method_required: 'Add an account number, an IBAN or a payment link.',
    sort_code_invalid: 'A sort code has 6 digits.',
    sort_code_required: 'Add the sort code for this account.',
    string_too_long: "That's too long.",
  },
} as const;
