/** Only iOS reads text from a photo. Android's reader sends analytics, and a browser has none. */
export const readPhotoText: ((uri: string) => Promise<string>) | null = null;
