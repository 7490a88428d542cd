let turn = Promise.resolve();

/**
 * Gives `isHeld()`, after `ask()` if it was false. On Android a request pauses the app even when
 * the permission is held, and one made during another is refused, so they are checked and queued.
 */
export const askUnlessHeld = async (isHeld, ask) => {
  if (await isHeld()) return true;
  const answer = turn.then(async () => (await isHeld()) || ask().then(isHeld));
  turn = answer.catch(() => {});
  return answer;
};
