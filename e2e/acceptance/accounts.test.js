import { createRider } from "@kawo/server/test/accountFixtures.js";
import { listRows } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getField, getText, tapButton } from "../test/actions.js";
import { expect, test } from "../test/fixtures.js";

test("acceptance 1: a new account needs a valid Nigerian phone number", async ({ server, openApp }) => {
  const page = await openApp({ email: "ngozi@kawo.test" });
  await getField(page, "Full name").fill("Ngozi Eze");
  await getField(page, "Phone number").fill("0801234567");
  await tapButton(page, "Create account");
  await expect(getText(page, "Enter a Nigerian number, such as 0801 234 5678.")).toBeVisible();

  await getField(page, "Phone number").fill("+2348012345678");
  await tapButton(page, "Create account");
  await expect(getButton(page, "Add your address")).toBeVisible();
  expect(await listRows(server, "users")).toMatchObject([{ phone: "+2348012345678", roles: ["customer"] }]);
});

test("acceptance 12: a rider who denied location is asked for it and stays offline", async ({ server, openApp }) => {
  const rider = await createRider(server);
  const page = await openApp(rider, { settings: { locationPermission: "denied" } });
  await page.getByRole("switch", { name: "Online" }).click();
  await expect(page.getByRole("alertdialog", { name: "Allow location access" })).toBeVisible();

  await answerDialog(page, "Not now");
  await expect(page.getByRole("switch", { name: "Online" })).not.toBeChecked();
  expect(await rider.get("/rider/status")).toMatchObject({ online: false });
});
