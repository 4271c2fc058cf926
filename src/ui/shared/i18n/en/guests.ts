export const guests = {
  add: {
    title: 'Add guest',
    message: "For someone who's playing but isn't in the squad.",
    fullTitle: 'Fixture full',
    fullMessage: "They'll be added without a place. Mark them as in when one comes free.",
    recentGuests: 'Recent guests',
    name: "Guest's name",
    nameRequired: "Enter your guest's name.",
    nameDuplicate: 'You already have a guest with that name. Add a surname or an initial.',
    submit: 'Add guest',
    added: '{{name}} added as a guest',
  },
} as const;
