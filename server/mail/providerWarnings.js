const MICROSOFT = /(^|\.)(office365|office|outlook)\.com$/i;
const GOOGLE = /(^|\.)(gmail|googlemail)\.com$/i;

/** What is known not to work with the mail provider that the settings name. */
export const providerWarnings = ({ imapUrl, from, supportEmail }) => {
  if (!imapUrl) return [];
  const { hostname, password } = new URL(imapUrl);
  return [
    MICROSOFT.test(hostname) &&
      password &&
      "Microsoft 365 takes no passwords over IMAP. Leave the password out of IMAP_URL, and set MAIL_OAUTH_URL.",
    GOOGLE.test(hostname) &&
      from.toLowerCase() === supportEmail.toLowerCase() &&
      "Gmail may ignore Reply-To on mail from your own address. Set MAIL_FROM to another address than SUPPORT_EMAIL.",
  ].filter(Boolean);
};
