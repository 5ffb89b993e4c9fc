/** The web has no store. It honours a subscription that arrives by sync. */
export async function openBilling(): Promise<null> {
  return null;
}
