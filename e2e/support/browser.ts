/** The browser that tests and benchmarks use. Its region makes grams the first unit. */
export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-CA', hasTouch: true };
