import { button, openTab, pickWith, text } from "./support/controls.js";
import { addSimulator, startAdding } from "./support/devices.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";

const TORQUE_LIST = `Brake,Brk,222B0D,(SIGNED(A)*256+B)/2.3,0,100,%,760
Clear codes,Clr,04,A,0,1,,`;

test("car channels are chosen, typed, imported and heard, and outlive a restart", async ({
  app,
}) => {
  const field = (name) => app.getByRole("textbox", { name, exact: true });
  await openTab(app, "Devices");
  await addSimulator(app, "OBD adapter", "OBDLink");
  await button(app, /Car channels/).click();
  await app.getByRole("checkbox", { name: "Throttle" }).click();
  await expect(app.getByRole("checkbox", { name: "Throttle" })).not.toBeChecked();

  await button(app, "Add a channel").click();
  await field("Name").fill("Oil temp");
  await field("Request").fill("04");
  await field("Equation").fill("(A*256+B)/100-40");
  await expect(text(app, /Only read requests/)).toBeVisible();
  await field("Request").fill("22 13 10");
  await field("Unit").fill("°C");
  await expect(app.getByTestId("preview")).toContainText(/112.00 °C.*Oil temperature.*3B 60/);
  await inspect(app, "car-channel-form");
  await button(app, "Save").click();

  const file = { name: "pids.csv", buffer: Buffer.from(TORQUE_LIST) };
  await pickWith(button(app, "Import a Torque CSV"), file);
  await expect(text(app, /Row 2, Clear codes, was skipped/)).toBeVisible();
  await expect(button(app, /222B0D to 760/)).toContainText(/\d %/);
  await inspect(app, "car-channels-asking");

  await button(app, "Use a car profile").click();
  await button(app, /second generation/).click();
  await expect(button(app, /Steering angle/)).toContainText(/\d °/);
  await inspect(app, "car-channels-listening");

  await app.reload();
  await openTab(app, "Devices");
  await app.getByTestId("device-elm327").click();
  await expect(app.getByTestId("value-steeringDeg")).toBeVisible();
  await button(app, "Back").click();
  await startAdding(app, "OBD adapter");
  await button(app, /Simulated OBDLink/)
    .last()
    .click();
  await expect(text(app, "That device is already in your list.")).toHaveCount(1);
});
