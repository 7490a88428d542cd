export const streamingRoutes = async () => {};
