export const ring = {} as const;
