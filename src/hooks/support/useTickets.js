import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useObserved } from "../../contexts/useObserved.js";
import { useSetting } from "../../contexts/useSetting.js";
import { account, serverUrl } from "../../services/cloud/cloudService.js";
import { outbox } from "../../services/support/supportService.js";
import { obstacleOf } from "../../services/support/ticketStanding.js";
import {
  countHeldTickets,
  getTicket,
  listTickets,
  TICKET_TABLES,
  updateTicket,
} from "../../services/support/ticketStore.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

const OPEN_TICKET_POLL_MS = 5000;
const LIST_POLL_MS = 30_000;

const useUserId = () => useObserved(account)?.user.id;

/** Asks the server for news while the screen is in front. Its `error` says why it could not. */
const useAnswerPolling = (scope, refetchInterval) =>
  useQuery({
    queryKey: ["ticketAnswers", scope, useUserId()],
    queryFn: () => outbox.refresh(scope).then(() => null),
    refetchInterval,
    enabled: useIsFocused(),
  });

export const useTickets = () => {
  const userId = useUserId();
  useAnswerPolling("account", LIST_POLL_MS);
  return useLogbookQuery(TICKET_TABLES, ["tickets", userId], (db) => listTickets(db, userId));
};

export const useHeldTicketCount = () => {
  const userId = useUserId();
  const count = (db) => countHeldTickets(db, userId);
  return useLogbookQuery(["tickets"], ["heldTickets", userId], count).data ?? 0;
};

/** One ticket, kept up to date. Its answers count as read once they are on screen. */
export const useTicket = (id) => {
  const userId = useUserId();
  const isFocused = useIsFocused();
  const query = useLogbookQuery(TICKET_TABLES, ["ticket", id, userId], (db) =>
    getTicket(db, id, userId),
  );
  const { error: pollError } = useAnswerPolling(id, OPEN_TICKET_POLL_MS);
  const [server] = useSetting(serverUrl);
  const { mutate: markRead } = useLogbookMutation((db, answersRead) =>
    updateTicket(db, id, { answersRead }),
  );

  const { hasUnread, answerCount } = query.data ?? {};
  useEffect(() => {
    if (hasUnread && isFocused) markRead(answerCount);
  }, [hasUnread, isFocused, answerCount, markRead]);

  return { query, pollError, obstacle: query.data && obstacleOf(query.data, server) };
};

export const useTicketActions = (id) => ({
  resend: useMutation({ mutationFn: () => outbox.resend(id) }),
  close: useMutation({ mutationFn: () => outbox.close(id) }),
  remove: useMutation({ mutationFn: () => outbox.remove(id) }),
});
