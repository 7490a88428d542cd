import { act } from "@testing-library/react-native";

export const letPass = async (ms) => {
  for (let turn = 0; turn < 6; turn++) await act(() => jest.advanceTimersByTimeAsync(ms / 6));
};
