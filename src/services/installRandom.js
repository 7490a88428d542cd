import { getRandomValues, randomUUID } from "expo-crypto";

// Hermes has no Web Crypto. Browsers and Node do, so shared code can use the standard names.
globalThis.crypto ??= { getRandomValues, randomUUID };
