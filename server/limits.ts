import type { BlobStore } from './blob-store';

/** Counts requests by address, a minute at a time. The check says whether one more is allowed. */
export function rateLimit(perMinute: number, now: () => number): (address: string) => boolean {
  let minute = 0;
  const counts = new Map<string, number>();
  return (address) => {
    if (minute !== (minute = Math.floor(now() / 60_000))) counts.clear();
    return counts.set(address, (counts.get(address) ?? 0) + 1).get(address)! <= perMinute;
  };
}

export interface Usage {
  /** The bytes under a prefix. The caller adds what it is about to let in. */
  of(prefix: string): Promise<{ bytes: number }>;
  forget(prefix: string): void;
}

/** Usage comes from the store's own listing. That is slow, so a figure is kept for a while and added to. */
export function usageOf(store: BlobStore, keptMs: number, now: () => number): Usage {
  const kept = new Map<string, { at: number; usage: Promise<{ bytes: number }> }>();
  async function measure(prefix: string): Promise<{ bytes: number }> {
    let bytes = 0;
    for await (const { size } of store.list(prefix)) bytes += size;
    return { bytes };
  }
  return {
    forget: (prefix) => void kept.delete(prefix),
    of(prefix) {
      // A Map keeps its order, so the oldest are at the front.
      for (const [old, { at }] of kept) {
        if (now() - at < keptMs) break;
        kept.delete(old);
      }
      if (!kept.has(prefix)) {
        const usage = measure(prefix);
        usage.catch(() => kept.delete(prefix));
        kept.set(prefix, { at: now(), usage });
      }
      return kept.get(prefix)!.usage;
    },
  };
}
