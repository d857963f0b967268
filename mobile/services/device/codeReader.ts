/** Phones read codes natively, so there is nothing to load. */
export const prepareCodeReader = (): Promise<unknown> => Promise.resolve();
