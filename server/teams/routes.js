export const teamsRoutes = async () => {};
