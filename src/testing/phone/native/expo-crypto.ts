jest.mock('expo-crypto', () => {
  const { randomUUID, webcrypto } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
  };
});
