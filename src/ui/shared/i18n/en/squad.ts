export const squad = {
  tabs: { Fixtures: 'Fixtures', Members: 'Members', Settings: 'Settings' },
} as const;
