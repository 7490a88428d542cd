/** Only Android needs a second speech engine. */
export const openStandbyEngine = () => null;
