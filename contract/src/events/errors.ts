export const eventErrors = {} as const;
