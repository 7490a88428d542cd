import "./support/wholeApp.js";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { i18n } from "../../core/text/i18n.js";
import { App } from "../../src/App.js";
import { STACK_ROUTES, TAB_ROUTES } from "../../src/screens/routes.js";
import { upgradeLogbook } from "../../src/services/logbook/createLogbook.js";
import { db } from "../../src/services/logbook/database.js";
import { welcomeSeenSetting } from "../../src/services/preferences.js";
import { seedSession } from "../support/seedSession.js";
import { letPass } from "./support/letPass.js";

const missingKeys = [];
let params;

beforeAll(async () => {
  i18n.options.saveMissing = true;
  i18n.on("missingKey", (_languages, _namespace, key, shown) => shown && missingKeys.push(key));
  await upgradeLogbook(db);
  await welcomeSeenSetting.set(true);
  const { session } = await seedSession(db, { laps: 3, rateHz: 5 });
  params = { sessionId: session.id, deviceId: "phone", pageId: "Home", teamId: "t", ticketId: "t" };
});

const routesTo = (name) =>
  name in TAB_ROUTES
    ? [{ name: "Tabs", state: { routes: [{ name, params }] } }]
    : [{ name: "Tabs" }, { name, params }];

// The Live timer needs a running session, so it has a test of its own.
const { LiveTimer, ...idleRoutes } = { ...TAB_ROUTES, ...STACK_ROUTES };

test.each(Object.keys(idleRoutes))("%s renders, with its help button", async (name) => {
  const errors = jest.spyOn(console, "error");
  render(<App initialRoutes={routesTo(name)} />);
  await letPass(300);

  expect(screen.UNSAFE_getByType(idleRoutes[name].component)).toBeTruthy();
  expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
  expect(screen.queryByText("This could not be loaded")).toBeNull();
  expect(missingKeys.splice(0)).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
  errors.mockRestore();
});

test("LiveTimer renders a demo drive that is started from Home", async () => {
  render(<App />);
  await letPass(300);
  fireEvent.press(screen.getByRole("button", { name: "Demo drive" }));
  await letPass(3000);

  expect(screen.UNSAFE_getByType(LiveTimer.component)).toBeTruthy();
  expect(screen.getByText("Predicted")).toBeOnTheScreen();
  expect(missingKeys).toEqual([]);
});
