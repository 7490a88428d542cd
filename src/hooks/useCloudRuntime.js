export const useCloudRuntime = () => {};
