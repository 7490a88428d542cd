/** What a driver does to their account and its data, with the phone kept in step. */
export const createCloudActions = ({ db, api, account, serverUrl, transfers }) => {
  const enter = (path) => async (body) => {
    const { token, user } = await api.request("POST", path, { body });
    // The full account has the address that a ticket is answered at, which is wanted offline too.
    const headers = { authorization: `Bearer ${token}` };
    await account.keep({
      token,
      user: await api.request("GET", "/me", { headers }).catch(() => user),
    });
  };

  const signOut = async () => {
    try {
      await api.request("POST", "/auth/signout", { approved: true, timeoutMs: 5000 });
    } catch {
      // Out of reach, the token still leaves the phone, and nothing else holds it.
    }
    await account.forget();
  };

  const markAsLocal = async (sessionId) => {
    const only = (column) => (query) => query.where(column, "=", sessionId);
    await db
      .updateTable("sessions")
      .set({ uploadState: "local" })
      .$if(Boolean(sessionId), only("id"))
      .execute();
    await db
      .updateTable("clips")
      .set({ cloudUrl: null })
      .$if(Boolean(sessionId), only("sessionId"))
      .execute();
  };

  const cancelTransfers = (sessionId) => {
    const userId = account.required().user.id;
    return transfers.cancelWhere(
      (job) => job.userId === userId && (!sessionId || job.sessionId === sessionId),
    );
  };

  return {
    signUp: enter("/auth/signup"),
    signIn: enter("/auth/signin"),
    signOut,
    changePassword: (body) => api.request("PUT", "/me/password", { body }),

    changeServer: async (address) => {
      if (address === serverUrl.get()) return;
      if (account.get()) await signOut();
      await serverUrl.set(address);
    },

    // Transfers end first, or one of them would put the data back.
    deleteUpload: async (sessionId) => {
      await cancelTransfers(sessionId);
      await api.request("DELETE", `/sessions/${sessionId}`);
      await markAsLocal(sessionId);
    },

    deleteCloudData: async () => {
      await cancelTransfers();
      await api.request("DELETE", "/me/data");
      await markAsLocal();
    },

    deleteAccount: async (body) => {
      await api.request("DELETE", "/me", { body });
      await cancelTransfers();
      await account.forget();
      await markAsLocal();
    },

    /** Ends the transfers of sessions that were deleted. */
    dropOrphanedTransfers: async () => {
      const wanted = transfers.get().flatMap((job) => job.sessionId ?? []);
      if (wanted.length === 0) return;
      const kept = await db.selectFrom("sessions").select("id").where("id", "in", wanted).execute();
      const gone = wanted.filter((sessionId) => !kept.some(({ id }) => id === sessionId));
      await transfers.cancelWhere((job) => gone.includes(job.sessionId));
    },
  };
};
