export const profile = {
  title: 'Profile',
  account: 'Account',
  version: 'Stump Up {{version}}',
  name: {
    label: 'Name',
    title: 'Change your name',
    message: 'Everyone in your squads will see it.',
    placeholder: 'First and last name',
    required: 'Enter your name.',
  },
  push: {
    title: 'Notifications',
    label: 'Push notifications',
    on: 'On',
    off: 'Off',
    onNote: "Reminders come to this phone. If one can't get through, we'll email it.",
    offNote: "Notifications are off, so we'll email your reminders instead.",
    openSettings: 'Open phone settings',
  },
  signOut: {
    action: 'Sign out',
    title_one: 'Sign out and lose 1 change?',
    title_other: 'Sign out and lose {{count}} changes?',
    message_one:
      "It hasn't synced yet. Stay signed in and it will be sent once you're back online.",
    message_other:
      "They haven't synced yet. Stay signed in and they will be sent once you're back online.",
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'You\'ll leave every squad, and past ledgers will show "Former player" instead of your name. This can\'t be undone.',
    owed: "You still owe {{amount}} in match fees. Deleting your account doesn't pay them.",
    confirm: 'Delete my account',
    cancel: 'Keep my account',
    done: 'Your account has been deleted',
    blockedTitle_one: 'Hand over your squad first',
    blockedTitle_other: 'Hand over your squads first',
    blockedMessage_one:
      'A squad needs an organiser. Hand this one over or delete it, then you can delete your account.',
    blockedMessage_other:
      'A squad needs an organiser. Hand these over or delete them, then you can delete your account.',
  },
} as const;
