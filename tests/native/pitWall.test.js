import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Share } from "react-native";
import { Circle } from "react-native-svg";
import { createCrewBoard } from "../../core/live/crewBoard.js";
import { i18n } from "../../core/text/i18n.js";
import { PitWall } from "../../src/components/pitWall/PitWall.js";
import { LinkCard } from "../../src/components/streaming/LinkCard.js";

const draw = (element) =>
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } })}>
      <I18nextProvider i18n={i18n}>{element}</I18nextProvider>
    </QueryClientProvider>,
  );

test("a car is drawn at its place on the outline", () => {
  const board = createCrewBoard();
  // A square, with the car half way up its west side.
  const outline = [0, 0, 1000, 0, 0, 1000, -1000, 0];
  const sample = { at: 1, lat: 0.005, lon: 0, deltaMs: 500 };
  board.add({ type: "clock", now: 1 }, 0);
  board.add({ type: "car", id: "a", handle: "ana", outline, sample, laps: [], messages: [] }, 0);
  board.add({ type: "cars", ids: ["a"] }, 0);
  draw(<PitWall feed={{ state: "open", cars: board.cars(0) }} />);
  const layout = { width: 220 };
  fireEvent(screen.getByLabelText("The car on the track map"), "layout", {
    nativeEvent: { layout },
  });

  expect(screen.getByText("+0.50")).toBeOnTheScreen();
  const { cx, cy } = screen.UNSAFE_getByType(Circle).props;
  expect([cx, cy].map(Math.round)).toEqual([18, 110]);
});

test("a link has its QR code, and goes to the share sheet", async () => {
  const link = `https://laps.example/watch#${"0f".repeat(16)}`;
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  draw(<LinkCard link={link} />);
  expect(screen.getByLabelText("QR code of the link")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Share link" }));
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: link }));
});
