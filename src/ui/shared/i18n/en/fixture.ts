export const fixture = {} as const;
