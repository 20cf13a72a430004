export const species = {} as const;
