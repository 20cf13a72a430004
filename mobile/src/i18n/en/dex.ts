export const dex = {} as const;
