// Answers are told apart by their reply code (RFC 5321), enhanced code (RFC 3463) and wording.

const TOO_LARGE = /\b5\.(2\.3|3\.4)\b|\bsize\b|too (large|big)|^552[ -](?!5\.[27]\.)/i;
const NEEDS_SIGN_IN =
  /^53[0458]|\b5\.7\.57\b|auth(entication)? required|relay(ing| access)? (denied|not)/i;
// Such as Gmail's daily limit, which has a permanent code and passes within a day.
const SENDER_OVER_LIMIT =
  /\b5\.4\.5\b|SubmissionQuota|(daily|hourly|sending|relay|rate) (limit|quota)/i;

export const isTooLarge = (answer) => TOO_LARGE.test(answer);

export const isSignInFailure = (error) =>
  ["EAUTH", "EOAUTH2"].includes(error.code) || Boolean(error.authenticationFailed);

/**
 * What a failed send says of the message: "tooLarge" or "refused" for good, or "delayed" when the
 * fault is in the connection, the sign-in or the sender's allowance, and a later try may work.
 */
export const sendingProblem = ({ code, command, responseCode, response, message }) => {
  const answer = response ?? message;
  if (!["EENVELOPE", "EMESSAGE"].includes(code) || responseCode < 500) return "delayed";
  if (NEEDS_SIGN_IN.test(answer) || SENDER_OVER_LIMIT.test(answer)) return "delayed";
  if (isTooLarge(answer)) return "tooLarge";
  return command === "MAIL FROM" ? "delayed" : "refused";
};

const adviceFor = (error, answer, setting) => {
  const says = (pattern) => pattern.test(`${error.code} ${answer}`);
  if (error.code === "EOAUTH2") return "Check the MAIL_OAUTH settings.";
  if (isSignInFailure(error)) return `The sign-in in ${setting} was refused.`;
  if (NEEDS_SIGN_IN.test(answer)) return `The server wants a user and password in ${setting}.`;
  if (SENDER_OVER_LIMIT.test(answer)) return "The account has reached its sending limit.";
  if (says(/certificate|CERT_/))
    return "The certificate is not trusted. Check the host's name, or set NODE_EXTRA_CA_CERTS.";
  if (says(/wrong version number|packet length too long/))
    return `That port does not start with TLS. Check the scheme and port in ${setting}.`;
  if (says(/STARTTLS/)) return "The server offers no TLS, and a sign-in is never sent without it.";
  if (says(/ENOTFOUND|EAI_AGAIN|ECONNREFUSED|ETIMEDOUT|TIMEOUT/))
    return `Nothing answers there. Check the scheme, host and port in ${setting}.`;
  if (error.command === "MAIL FROM" || says(/SendAsDenied/))
    return "The account may not send as that address. Check MAIL_FROM.";
  return "";
};

/** A mail server's failure in words for the operator. `setting` names that server's address. */
export const explainMailError = (error, setting) => {
  const answer = error.responseText ?? (error.responseCode ? error.response : error.message);
  const advice = adviceFor(error, answer, setting);
  const oneLine = answer.replace(/\s+/g, " ").trim();
  return advice ? `${advice} (${oneLine})` : oneLine;
};
