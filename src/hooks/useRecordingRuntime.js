export const useRecordingRuntime = () => {};
