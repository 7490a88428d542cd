import { shallowEqual, useSelector } from "react-redux";

/** Part of the live display. Select little: a part draws again only when what it selects changes. */
export const useLive = (select) => useSelector(({ live }) => select(live), shallowEqual);
