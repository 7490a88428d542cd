export const tracksRoutes = async () => {};
