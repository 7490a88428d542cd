import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { startDovecot } from "./dovecot.js";
import { SUPPORT_EMAIL } from "./mailClient.js";
import { smtpError, startSmtp } from "./smtp.js";

const USER = "support";
const PASSWORD = "p@ss/word";

const makeCertificate = (folder) => {
  const [certFile, keyFile] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2
    -subj /CN=loopback -addext subjectAltName=IP:127.0.0.1`.split(/\s+/);
  execFileSync("openssl", [...request, "-out", certFile, "-keyout", keyFile], { stdio: "pipe" });
  return { certFile, keyFile, cert: readFileSync(certFile), key: readFileSync(keyFile) };
};

/** A token endpoint as RFC 6749 has it, whose refresh tokens work once. Dovecot asks it about tokens. */
const startOauth = async () => {
  const oauth = { tokens: new Set(), refreshToken: "first" };
  oauth.issue = () => [...oauth.tokens.add(randomUUID())].at(-1);

  const grant = (form) => {
    const isRefresh = form.get("grant_type") === "refresh_token";
    if (form.get("client_id") !== "laptimer" || form.get("client_secret") !== "s&cret")
      return [401, { error: "invalid_client" }];
    if (isRefresh ? form.get("refresh_token") !== oauth.refreshToken : !form.get("scope"))
      return [400, { error: isRefresh ? "invalid_grant" : "invalid_scope" }];
    const renewal = isRefresh && { refresh_token: (oauth.refreshToken = randomUUID()) };
    return [
      200,
      { access_token: oauth.issue(), token_type: "Bearer", expires_in: 3599, ...renewal },
    ];
  };
  const describe = (token) => (oauth.tokens.has(token) ? [200, { user: USER }] : [401, {}]);
  const server = createServer(async (request, response) => {
    const [status, body] =
      request.method === "POST"
        ? grant(new URLSearchParams(await text(request)))
        : describe(request.url.split("=")[1]);
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(oauth, {
    tokenInfoUrl: `${url}/info?token=`,
    settings: {
      MAIL_OAUTH_URL: `${url}/token`,
      MAIL_OAUTH_CLIENT_ID: "laptimer",
      MAIL_OAUTH_CLIENT_SECRET: "s&cret",
      MAIL_OAUTH_SCOPE: "mail",
    },
    stop: () => server.close().closeAllConnections(),
  });
};

/**
 * SMTP and IMAP servers that insist on TLS and a sign-in, with support's mail going from the one to
 * the other. With OAuth they take no password, and SMTP begins with STARTTLS.
 */
export const startMailProvider = async ({ withOauth = false } = {}) => {
  const folder = mkdtempSync(join(tmpdir(), "certificate-"));
  const certificate = makeCertificate(folder);
  const oauth = withOauth ? await startOauth() : null;
  const dovecot = await startDovecot({ certificate, oauth });
  const isValid = ({ password, accessToken }) =>
    oauth ? oauth.tokens.has(accessToken) : password === PASSWORD;
  const smtp = await startSmtp({
    key: certificate.key,
    cert: certificate.cert,
    secure: !oauth,
    disabledCommands: [],
    authMethods: oauth ? ["XOAUTH2"] : ["PLAIN"],
    onAuth: (auth, _, done) =>
      isValid(auth) ? done(null, { user: USER }) : done(smtpError(535, "5.7.8 Not accepted")),
  });
  smtp.onMail = ({ recipients, source }) =>
    recipients.includes(SUPPORT_EMAIL) && dovecot.deliver(source);

  const login = oauth ? USER : `${USER}:${encodeURIComponent(PASSWORD)}`;
  return {
    smtp,
    dovecot,
    oauth,
    settings: {
      SUPPORT_EMAIL,
      SMTP_URL: `${oauth ? "smtp" : "smtps"}://${login}@127.0.0.1:${smtp.port}`,
      IMAP_URL: `imaps://${login}@127.0.0.1:${dovecot.port}`,
      NODE_EXTRA_CA_CERTS: certificate.certFile,
      ...oauth?.settings,
    },
    stop: async () => {
      await Promise.all([smtp.stop(), dovecot.stop(), oauth?.stop()]);
      rmSync(folder, { recursive: true });
    },
  };
};
