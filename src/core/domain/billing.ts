import type { IsoDate } from './dates';

export interface Offer {
  title: string;
  /** As the store writes it. */
  price: string;
  /** Such as "year" or "3 months". */
  period: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** A phone's app store. Each call rejects, with the cause, when the store can't be reached or refuses. */
export interface Billing {
  offer(): Promise<Offer>;
  purchase(): Promise<PurchaseOutcome>;
  /** Asks the store what is owned, and resolves to whether a subscription is. `restore` may ask for a password. */
  refresh(restore?: boolean): Promise<boolean>;
  manage(): Promise<void>;
  close(): void;
}

/** Told of each subscription that the store reports, before the store is told that it has been delivered. */
export type OnSubscribed = (subscription: { store: string; subscribedUntil: IsoDate }) => Promise<void>;
