export const ticketsRoutes = async () => {};
