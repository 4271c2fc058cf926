export const members = {
  invite: {
    title: 'Invite players',
    message: 'They scan this, tap your link or type the code.',
    qrCode: 'Invite QR code',
    code: 'Invite code',
    copyCode: 'Copy invite code {{code}}',
    share: 'Share invite link',
    shareText: 'Join {{squadName}} on Stump Up: {{url}}\n\nOr enter the code {{code}} in the app.',
  },
  regenerate: {
    action: 'Regenerate code',
    title: 'Regenerate the code?',
    message:
      'The current code, link and QR code stop working. Everyone who has already joined stays in the squad.',
    done: 'New invite code ready',
  },
} as const;
