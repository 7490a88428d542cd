export const guideRoutes = async () => {};
