/** A phone app has its storage to itself. */
export async function claimStorage(): Promise<void> {}
