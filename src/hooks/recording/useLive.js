import { useSelector } from "react-redux";

/** One value from the live frame. Select little: a part draws again only when its value changes. */
export const useLive = (select) => useSelector(({ live }) => select(live));
