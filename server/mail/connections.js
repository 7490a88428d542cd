import { isSignInFailure } from "./mailErrors.js";
import { tokenSourceFor } from "./oauth.js";

const CONNECT_TIMEOUT_MS = 15_000;
const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

export const isLoopback = (url) => LOOPBACK.includes(new URL(url).hostname);

// A password or a token never leaves this machine unencrypted.
const needsTls = (url) => Boolean(url.username) && !isLoopback(url);

/** Options for nodemailer, which reads the host and the password from the address itself. */
export const smtpOptions = (url, { user, accessToken }) => ({
  url: url.href,
  ...(accessToken && { auth: { type: "OAuth2", user, accessToken } }),
  requireTLS: needsTls(url),
  connectionTimeout: CONNECT_TIMEOUT_MS,
  greetingTimeout: CONNECT_TIMEOUT_MS,
  socketTimeout: 120_000,
});

export const imapOptions = (url, auth) => {
  const secure = url.protocol === "imaps:";
  return {
    host: url.hostname.replace(/^\[|\]$/g, ""),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    doSTARTTLS: !secure && needsTls(url),
    auth,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: 60_000,
    disableAutoIdle: true,
    logger: false,
  };
};

/**
 * Gives `signedIn(work)`, which calls `work(url, credentials)` for the mail server at `address`.
 * With OAuth set up, an address that has a user and no password gets an access token.
 */
export const createSignIn = (address, oauth) => {
  const url = new URL(address);
  const [user, pass] = [url.username, url.password].map(decodeURIComponent);
  if (!oauth || !user || pass) return (work) => work(url, { user, pass });

  const tokens = tokenSourceFor(oauth);
  return async (work) => {
    try {
      return await work(url, { user, accessToken: await tokens.get() });
    } catch (error) {
      if (isSignInFailure(error)) tokens.forget();
      throw error;
    }
  };
};
