import { create } from 'zustand';

/** How a file that isn't on this device is fetched. It resolves to whether it came, and is null until a cloud is connected. */
export const useDownloads = create<{ download: ((mediaId: string) => Promise<boolean>) | null }>(() => ({ download: null }));
