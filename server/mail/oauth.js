const TIMEOUT_MS = 15_000;
// A token must outlast the connection that it opens.
const RENEW_EARLY_MS = 120_000;

const oauthError = (reason) =>
  Object.assign(new Error(`MAIL_OAUTH_URL gave no access token: ${reason}`), { code: "EOAUTH2" });

/**
 * OAuth 2.0 access tokens (RFC 6749), by the refresh token if there is one, or else by the client's
 * own credentials.
 */
const createTokenSource = ({ url, clientId, clientSecret, scope, refreshToken }) => {
  let newestRefreshToken = refreshToken;
  let token = null;
  let renewAt = 0;
  let request = null;

  const requestToken = async () => {
    const fields = Object.entries({
      grant_type: refreshToken ? "refresh_token" : "client_credentials",
      client_id: clientId,
      client_secret: clientSecret,
      refresh_token: newestRefreshToken,
      scope,
    });
    const response = await fetch(url, {
      method: "POST",
      body: new URLSearchParams(fields.filter(([, value]) => value)),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((error) => {
      throw oauthError((error.cause ?? error).message);
    });
    const grant = await response.json().catch(() => null);
    if (!grant?.access_token)
      throw oauthError(grant?.error_description ?? grant?.error ?? `status ${response.status}`);
    newestRefreshToken &&= grant.refresh_token ?? newestRefreshToken;
    renewAt = Date.now() + (grant.expires_in ?? 0) * 1000 - RENEW_EARLY_MS;
    return (token = grant.access_token);
  };

  return {
    get: () =>
      Date.now() < renewAt ? token : (request ??= requestToken().finally(() => (request = null))),
    /** Call it when a token was refused. */
    forget: () => {
      renewAt = 0;
    },
  };
};

const sources = new WeakMap();

/** Sending and reading share one source, since a provider may let a refresh token be used once. */
export const tokenSourceFor = (oauth) => {
  if (!sources.has(oauth)) sources.set(oauth, createTokenSource(oauth));
  return sources.get(oauth);
};
