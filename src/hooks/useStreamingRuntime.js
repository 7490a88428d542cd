export const useStreamingRuntime = () => {};
