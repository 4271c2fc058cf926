export const fixtureForm = {} as const;
