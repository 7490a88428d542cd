// An owner is `{server, userId}`: one account on one server, or with a null `userId` the phone.
export const ownerKey = ({ server, userId }) => `${userId}@${server}`;

export const ownerOfKey = (key) => {
  const at = key.indexOf("@");
  return { userId: key.slice(0, at), server: key.slice(at + 1) };
};

export const isSameOwner = (a, b) => Boolean(a && b) && ownerKey(a) === ownerKey(b);
