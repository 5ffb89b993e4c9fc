/** A phone app is updated by its store. */
export function watchForUpdates(_onReady: (apply: () => void) => void): void {}
