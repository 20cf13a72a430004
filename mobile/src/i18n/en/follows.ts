export const follows = {} as const;
