export const useDeviceRuntime = () => {};
