export const smtpOptions = async ({ smtpUrl }) => ({
  url: smtpUrl,
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 120_000,
});
