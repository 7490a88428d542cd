import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showError } from "./noticeService.js";

// The logbook needs no network, and the cloud client has its own policy and retries.
const always = { networkMode: "always", retry: false };

export const queryClient = new QueryClient({
  defaultOptions: { queries: { ...always, refetchOnWindowFocus: false }, mutations: always },
  mutationCache: new MutationCache({
    // A failed save is never silent: it is shown here unless its caller shows it.
    onError: (error, _input, _context, { options, meta }) => {
      if (!options.onError && !meta?.showsOwnError) showError(error);
    },
  }),
});
