import pg from "pg";

const CHANNEL = "laptimer_events";
const NOTIFY_EACH = "select pg_notify($1, payload) from unnest($2::text[]) as payload";
// PostgreSQL refuses a payload of 8,000 bytes.
const MAX_PAYLOAD_BYTES = 7900;
const MAX_WAITING_LINES = 50_000;
const TIMEOUT_MS = 10_000;
const RECONNECT_MS = 1000;

const intoPayloads = (lines) => {
  const payloads = [];
  let room = 0;
  for (const line of lines) {
    const bytes = Buffer.byteLength(line) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    payloads.at(-1).push(line);
    room -= bytes;
  }
  return payloads.map((payload) => payload.join("\n"));
};

/**
 * Carries lines of text to the other instances, in order, by LISTEN and NOTIFY on one connection.
 * Lines are lost while that is down, and `onRecovered` is called when it is back.
 */
export const openPostgresBridge = async ({ databaseUrl, log, onLine, onRecovered }) => {
  let client = null;
  const waiting = new Map();
  let [isSending, isClosed] = [false, false];
  let retry;

  const connect = async () => {
    const next = new pg.Client({
      connectionString: databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    next.on("error", (error) => lose(next, error));
    try {
      await next.connect();
      const [{ pid }] = (await next.query("select pg_backend_pid() as pid")).rows;
      next.on("notification", ({ processId, payload }) => {
        if (processId !== pid) payload.split("\n").forEach(onLine);
      });
      await next.query(`listen ${CHANNEL}`);
      if (!isClosed) client = next;
    } finally {
      if (client !== next) next.end();
    }
  };

  const reconnect = () => {
    if (!isClosed) retry = setTimeout(() => connect().then(onRecovered, reconnect), RECONNECT_MS);
  };

  function lose(lost, error) {
    if (lost !== client) return;
    log.warn(`Live events between instances have stopped, and will resume: ${error.message}`);
    client = null;
    waiting.clear();
    lost.end();
    reconnect();
  }

  // One query at a time takes all that has gathered, so batches grow with the load.
  const flush = async () => {
    if (isSending || !client) return;
    const sender = client;
    const payloads = intoPayloads(waiting.values());
    waiting.clear();
    isSending = true;
    await sender.query(NOTIFY_EACH, [CHANNEL, payloads]).catch((error) => lose(sender, error));
    isSending = false;
    if (waiting.size > 0) flush();
  };

  await connect();
  // An instance that only listens would never notice a connection that died in silence.
  const probe = setInterval(flush, TIMEOUT_MS);

  return {
    /** A line replaces one with the same `key` that is still waiting. */
    send: (line, key = Symbol()) => {
      if (!client) return;
      waiting.set(key, line);
      if (waiting.size > MAX_WAITING_LINES) lose(client, new Error("PostgreSQL is behind"));
      flush();
    },
    close: () => {
      const last = client;
      [isClosed, client] = [true, null];
      clearTimeout(retry);
      clearInterval(probe);
      return last?.end();
    },
  };
};
