export const useSupportRuntime = () => {};
