export const clipsRoutes = async () => {};
