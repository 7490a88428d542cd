export const exportsRoutes = async () => {};
