import { device as mockDevice } from '../device';

jest.mock('expo-iap', () => {
  const events = new (require('node:events').EventEmitter)();
  const listen = (name) => (listener) => (
    events.on(name, listener),
    { remove: () => events.off(name, listener) }
  );
  const online =
    (answer) =>
    async (...args) =>
      mockDevice.store.online ? answer(...args) : Promise.reject(new Error('No connection'));
  const platform = () => require('react-native').Platform.OS;
  const offer = {
    offerTokenAndroid: 'token',
    pricingPhasesAndroid: {
      pricingPhaseList: [
        { billingPeriod: 'P1W', formattedPrice: 'Free' },
        { billingPeriod: 'P1Y', formattedPrice: '£9.99' },
      ],
    },
  };
  return {
    ErrorCode: {
      UserCancelled: 'user-cancelled',
      DeferredPayment: 'deferred-payment',
      Pending: 'pending',
      AlreadyOwned: 'already-owned',
    },
    purchaseUpdatedListener: listen('purchase'),
    purchaseErrorListener: listen('fault'),
    initConnection: online(() => true),
    restorePurchases: online(() => {}),
    getAvailablePurchases: online(() => mockDevice.store.owned),
    fetchProducts: online(() => [
      {
        platform: platform(),
        title: 'A year of growing',
        displayPrice: platform() === 'ios' ? '£9.99' : 'Free',
        subscriptionPeriodNumberIOS: '1',
        subscriptionPeriodUnitIOS: 'year',
        subscriptionOffers: [offer],
      },
    ]),
    // The outcome comes by listener. iOS also answers with a purchase, and tells the listener of each only once.
    requestPurchase: online(() => {
      const { next, announced } = mockDevice.store;
      const answered = platform() === 'ios' && next.purchaseState === 'purchased';
      if (!(answered && announced.has(next)))
        setTimeout(() => events.emit(next.code ? 'fault' : 'purchase', next));
      announced.add(next);
      return answered ? next : [];
    }),
    finishTransaction: online(({ purchase }) => void mockDevice.store.finished.push(purchase)),
  };
});
