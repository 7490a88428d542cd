/** A random UUID. On a phone, `installRandom` supplies `crypto.randomUUID`. */
export const newId = () => globalThis.crypto.randomUUID();
