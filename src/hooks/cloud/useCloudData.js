import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { LOGS_PER_PAGE } from "../../../core/api/logSummary.js";
import { t } from "../../../core/text/i18n.js";
import { itemPath } from "../../services/cloud/backup/standing.js";
import { api } from "../../services/cloud/cloudService.js";
import { sessionItem } from "../../services/cloud/sessionSync.js";
import { removalId } from "../../services/cloud/transfers/removal.js";
import { cloudSync, transfers } from "../../services/cloud/transferService.js";
import { showNotice } from "../../services/noticeService.js";
import { queryClient } from "../../services/queryClient.js";
import { useSignedInUser } from "./useAccount.js";

export const refreshCloudData = () => queryClient.invalidateQueries({ queryKey: ["cloud"] });

// Server data is read when its screen comes into view, and never polled: that would cost data.
const useWhileShown = (path, enabled = true) => {
  const user = useSignedInUser();
  const isFocused = useIsFocused();
  return { queryKey: ["cloud", user?.id, path], enabled: enabled && isFocused && user !== null };
};

const useCloudQuery = (path, enabled) =>
  useQuery({ ...useWhileShown(path, enabled), queryFn: () => api.request("GET", path) });

const useLogPages = (pathWithQuery) =>
  useInfiniteQuery({
    ...useWhileShown(pathWithQuery),
    queryFn: ({ pageParam }) => api.request("GET", `${pathWithQuery}skip=${pageParam}`),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, skip) =>
      page.length === LOGS_PER_PAGE ? skip + LOGS_PER_PAGE : null,
  });

const thenRefresh = async (call) => {
  const result = await call;
  refreshCloudData();
  return result;
};

const write = (method, path, body) => thenRefresh(api.request(method, path, { body }));

/** Asks the server what has changed in the backup, which costs a few hundred bytes. */
export const useCloudCheck = () =>
  useQuery({ ...useWhileShown("check"), queryFn: () => cloudSync.checkCloud().then(() => true) });

export const useStorage = () => useCloudQuery("/storage");
export const useTeams = (enabled) => useCloudQuery("/teams", enabled);
export const useTeam = (teamId) => useCloudQuery(`/teams/${teamId}`);
export const useOwnLog = (sessionId, enabled) => useCloudQuery(`/sessions/${sessionId}`, enabled);
export const useOwnLogs = () => useLogPages("/sessions?");
export const useTeamLogs = (teamId) =>
  useLogPages(teamId ? `/shared?teamId=${teamId}&` : "/shared?");

export const createTeam = (body) => write("POST", "/teams", body);

export const useTeamActions = (teamId) => ({
  invite: (body) => write("POST", `/teams/${teamId}/invites`, body),
  remove: useMutation({
    mutationFn: (userId) => write("DELETE", `/teams/${teamId}/members/${userId}`),
  }),
  leave: useMutation({ mutationFn: () => api.request("POST", `/teams/${teamId}/leave`) }),
});

export const useLogSharing = (sessionId) =>
  useMutation({ mutationFn: (teamId) => write("PATCH", `/sessions/${sessionId}`, { teamId }) });

/** A delete that cannot be done at once stays in the queue, and the driver is told so. */
const useDeletion = (queue, doneText) =>
  useMutation({
    mutationFn: async () => thenRefresh(transfers.isDoneAtOnce(await queue())),
    onSuccess: (isDone) =>
      isDone ? showNotice(t(doneText), "success") : showNotice(t("cloud:storage.queued")),
  });

/** `target` is an item of the backup, or `{path}`, with a `title`. */
export const useCloudDeletion = (target) => ({
  jobId: removalId(target.path ?? itemPath(target)),
  deletion: useDeletion(() => cloudSync.deleteFromCloud(target), "cloud:storage.deleted"),
});

export const useUploadDeletion = ({ sessionId, summary }) =>
  useCloudDeletion({ ...sessionItem(sessionId), title: summary.trackName });

export const useCloudDataDeletion = () =>
  useDeletion(cloudSync.deleteCloudData, "cloud:erase.done");
