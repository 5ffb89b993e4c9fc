import type { ProductSubscription, Purchase, PurchaseIOS } from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, Offer, OnSubscribed, PurchaseOutcome } from '@/core/domain/billing';
import { addDays, dateAt, type IsoDate } from '@/core/domain/dates';

import { hasNativeModule } from './native-module';
import { owner } from './owner';

/** Google Play tells a device no expiry, so a listed subscription is trusted for this long, and then asked about again. */
const ANDROID_LEASE_DAYS = 7;
const PERIODS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function subscribedUntil(purchase: Purchase): IsoDate | null {
  if (Platform.OS === 'android') return addDays(dateAt(Date.now()), ANDROID_LEASE_DAYS);
  const { expirationDateIOS, renewalInfoIOS, revocationDateIOS } = purchase as PurchaseIOS;
  const end = Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  return end > 0 && !revocationDateIOS ? dateAt(end) : null;
}

/** On Android, a plan's last phase is the one that recurs. Any before it is an introductory offer. */
function offerOf(product: ProductSubscription): Offer {
  const phases =
    product.platform === 'android'
      ? product.subscriptionOffers[0]?.pricingPhasesAndroid?.pricingPhaseList
      : undefined;
  const phase = phases?.[phases.length - 1];
  const [count, unit] =
    product.platform === 'ios'
      ? [product.subscriptionPeriodNumberIOS, product.subscriptionPeriodUnitIOS]
      : [phase?.billingPeriod.slice(1, -1), PERIODS[phase?.billingPeriod.slice(-1) ?? '']];
  return {
    title: product.displayName ?? product.title,
    price: phase?.formattedPrice ?? product.displayPrice,
    period: Number(count) > 1 ? `${count} ${unit}s` : (unit ?? 'period'),
  };
}

/** Null where there is no store: its module is missing, or the owner has set no product. */
export async function openBilling(onSubscribed: OnSubscribed): Promise<Billing | null> {
  const sku = owner.productId;
  if (!sku || !hasNativeModule('ExpoIap')) return null;
  const iap = await import('expo-iap');
  let buying: { resolve(outcome: PurchaseOutcome): void; reject(error: unknown): void } | null = null;

  async function deliver(purchase: Purchase): Promise<boolean> {
    if (purchase.productId !== sku || purchase.purchaseState !== 'purchased') return false;
    const until = subscribedUntil(purchase);
    if (until) await onSubscribed({ store: Platform.OS, subscribedUntil: until });
    // Google Play refunds a purchase that is left unfinished. A failure here is tried again at the next launch.
    if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid))
      await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => {});
    return until !== null && until >= dateAt(Date.now());
  }

  const deliverAll = async (purchases: Purchase[]): Promise<boolean> =>
    (await Promise.all(purchases.map(deliver))).some(Boolean);

  function onError(error: { code?: string; message: string }): void {
    if (error.code === iap.ErrorCode.UserCancelled) buying?.resolve('cancelled');
    else if (error.code === iap.ErrorCode.DeferredPayment || error.code === iap.ErrorCode.Pending)
      buying?.resolve('pending');
    else if (error.code === iap.ErrorCode.AlreadyOwned)
      refresh().then((owned) => buying?.resolve(owned ? 'purchased' : 'pending'), buying?.reject);
    else buying?.reject(new Error(error.message));
  }

  const listeners = [
    iap.purchaseUpdatedListener(
      (purchase) =>
        void deliver(purchase).then(
          (active) => {
            // iOS also replays old transactions here, and one that has ended is no answer.
            if (active) buying?.resolve('purchased');
            else if (purchase.purchaseState !== 'purchased') buying?.resolve('pending');
          },
          (error: unknown) => buying?.reject(error),
        ),
    ),
    iap.purchaseErrorListener(onError),
  ];

  async function product(): Promise<ProductSubscription> {
    await iap.initConnection();
    const [found] = ((await iap.fetchProducts({ skus: [sku!], type: 'subs' })) ??
      []) as ProductSubscription[];
    if (!found?.displayPrice) throw new Error('the store does not list the subscription');
    return found;
  }

  async function refresh(restore = false): Promise<boolean> {
    await iap.initConnection();
    if (restore) await iap.restorePurchases();
    // Expired ones too, because a subscription in its grace period is past its expiry.
    return deliverAll(await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false }));
  }

  return {
    refresh,
    offer: async () => offerOf(await product()),
    async purchase() {
      const offerToken = (await product()).subscriptionOffers?.[0]?.offerTokenAndroid;
      return new Promise<PurchaseOutcome>((resolve, reject) => {
        buying = { resolve, reject };
        iap
          .requestPurchase({
            type: 'subs',
            request: {
              apple: { sku },
              google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] },
            },
          })
          .then(async (reply) => {
            // iOS answers here too, and only here when the listener has met the transaction before.
            const purchases = [reply ?? []]
              .flat()
              .filter(({ purchaseState }) => purchaseState === 'purchased');
            if (Platform.OS !== 'ios' || purchases.length === 0) return;
            if (await deliverAll(purchases)) resolve('purchased');
            else reject(new Error('the store sent a subscription that has ended. Try again'));
          })
          .catch(onError);
      }).finally(() => (buying = null));
    },
    manage: async () =>
      void (await iap.deepLinkToSubscriptions({ skuAndroid: sku, packageNameAndroid: owner.bundleId })),
    close: () => listeners.forEach((listener) => listener.remove()),
  };
}
