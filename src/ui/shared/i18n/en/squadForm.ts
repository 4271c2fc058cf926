export const squadForm = {} as const;
