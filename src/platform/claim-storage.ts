/** A phone app has its storage to itself. */
export function claimStorage<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  return open();
}
