export const sessionsRoutes = async () => {};
