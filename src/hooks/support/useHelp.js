import { useDeferredValue, useMemo } from "react";
import { Linking } from "react-native";
import { searchHelp, suggestHelp } from "../../../core/help/helpSearch.js";
import { useSetting } from "../../contexts/useSetting.js";
import { serverUrl } from "../../services/cloud/cloudService.js";
import { showError } from "../../services/noticeService.js";

/** The matching pages, or null while there is nothing to look for. */
export const useHelpSearch = (typed) => {
  const query = useDeferredValue(typed);
  return useMemo(() => (query.trim() ? searchHelp(query) : null), [query]);
};

export const useHelpSuggestions = (typedSubject, typedBody) => {
  const subject = useDeferredValue(typedSubject);
  const body = useDeferredValue(typedBody);
  return useMemo(() => suggestHelp({ subject, body }), [subject, body]);
};

/** Opens the server's guide in the browser. Null when no server is set. */
export const useOnlineGuide = () => {
  const [url] = useSetting(serverUrl);
  return url ? () => Linking.openURL(`${url}/guide`).catch(showError) : null;
};
