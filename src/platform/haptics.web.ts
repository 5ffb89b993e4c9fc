export const haptics = { saved: (): void => {}, tick: (): void => {} };
