/** An error whose `problem` is a key under "problems" in the devices locale, which says what to do. */
export const deviceError = (problem, cause) =>
  Object.assign(new Error(`Device problem: ${problem}`), { problem, cause });

export const problemOf = (error) => error?.problem ?? "failed";
