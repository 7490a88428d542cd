import { fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "../../src/components/common/Touchable.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [{}, 200, 1],
  [{}, 600, 2],
  [{ repeats: true }, 200, 2],
  [{ role: "switch" }, 200, 2],
])("with %j, two taps %d ms apart act %d times", (props, apartMs, times) => {
  const onPress = jest.fn();
  render(<Touchable testID="target" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByTestId("target"));
  jest.advanceTimersByTime(apartMs);
  fireEvent.press(screen.getByTestId("target"));
  expect(onPress).toHaveBeenCalledTimes(times);
});
