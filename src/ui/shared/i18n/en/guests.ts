export const guests = {
  add: {
    title: 'Add guest',
    message: "For someone who's playing but isn't in the squad.",
    fullMessage: "They'll be added without a place. Mark them as in when one comes free.",
    recentGuests: 'Recent guests',
    name: "Guest's name",
    nameRequired: "Enter your guest's name.",
    nameDuplicate: 'You already have a guest with that name. Add a surname or an initial.',
    submit: 'Add guest',
    added: '{{name}} added as a guest',
  },
  qr: {
    title: 'Guest QR',
    codeLabel: 'QR code for the guest page',
    scanToPay: 'Scan to pay {{amount}}',
    scanForDetails: 'Scan for details',
    instructions: 'Point your camera here. No app needed.',
    freeInstructions: "It's free to play. No app needed.",
    summary: '{{squadName}} · {{kickoff}}',
    link: 'Link',
    copyLink: 'Copy link',
    share: 'Share',
    sharedText:
      '{{squadName}}, {{kickoff}} at {{venueName}}. {{fee}}. Everything you need is here: {{url}}',
    backToFixture: 'Back to the fixture',
    cancelled: {
      title: 'Fixture cancelled',
      message: "Guests who open your link see that it's cancelled, without your payment details.",
    },
    completed: {
      title: 'This fixture has finished',
      message:
        'The guest page no longer shows your payment details. If a guest still owes you, share a payment request from their row.',
    },
  },
} as const;
