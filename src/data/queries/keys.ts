/** A key starts with the key of its parent resource, so one prefix matches a squad or a fixture. */
export const queryKeys = {
  currentUser: ['currentUser'],
  notifications: ['notifications'],
  pushPermission: ['pushPermission'],
  squads: ['squads'],
  invitePreview: (code: string) => ['invitePreview', code] as const,

  squad: (squadId: string) => ['squad', squadId] as const,
  balances: (squadId: string) => ['squad', squadId, 'balances'] as const,
  fixtureList: (squadId: string) => ['squad', squadId, 'fixtures'] as const,
  invite: (squadId: string) => ['squad', squadId, 'invite'] as const,
  members: (squadId: string) => ['squad', squadId, 'members'] as const,
  paymentDetails: (squadId: string) => ['squad', squadId, 'paymentDetails'] as const,
  recentGuests: (squadId: string) => ['squad', squadId, 'recentGuests'] as const,

  allFixtures: ['fixture'],
  fixture: (fixtureId: string) => ['fixture', fixtureId] as const,
  ledger: (fixtureId: string) => ['fixture', fixtureId, 'ledger'] as const,
  paymentInstructions: (fixtureId: string) => ['fixture', fixtureId, 'paymentDetails'] as const,
  reminderLog: (fixtureId: string) => ['fixture', fixtureId, 'reminders'] as const,
  removedPlayers: (fixtureId: string) => ['fixture', fixtureId, 'removedPlayers'] as const,
  paymentHistory: (fixtureId: string, attendeeId: string) =>
    ['fixture', fixtureId, 'history', attendeeId] as const,
};
