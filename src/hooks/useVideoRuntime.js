export const useVideoRuntime = () => {};
