import { answerDialog, confirmPinAt, getButton, getField, openTab, tapButton } from "./actions.js";

/** From any customer tab, opens the application screen of `type`, "vendor" or "rider". */
export async function openApplication(page, type) {
  await openTab(page, "Account");
  await tapButton(page, new RegExp(`^Apply as a ${type}`));
}

async function submitWithBankAccount(page, accountName) {
  await getField(page, "Bank").fill("Zenith Bank");
  await getField(page, "Account number").fill("012 345 6789");
  await getField(page, "Account name").fill(accountName);
  await tapButton(page, "Send application");
  await tapButton(page, "Done");
}

/** From any customer tab, applies for a restaurant in Yaba. Ends on the Account tab. */
export async function applyAsVendor(page, { name }) {
  await openApplication(page, "vendor");
  await getField(page, "Shop name").fill(name);
  await tapButton(page, /^Place your shop on the map/);
  await confirmPinAt(page, "Yaba");
  await getField(page, "Shop address").fill("8 Commercial Avenue, Yaba");
  await getField(page, "CAC number").fill("rc 7654321");
  await submitWithBankAccount(page, name);
}

/** From any customer tab, applies as a bike rider. Ends on the Account tab. */
export async function applyAsRider(page) {
  await openApplication(page, "rider");
  await getField(page, "Plate number").fill("kja-482-ql");
  await getField(page, "Licence number").fill("LAG12345AA01");
  await submitWithBankAccount(page, "Tunde Afolabi");
}

/** From any support tab, opens the partner `name` in the list "New", "Vendors" or "Riders". */
export async function openPartner(agentPage, { list, name }) {
  await openTab(agentPage, "Partners");
  await openTab(agentPage, list);
  await agentPage.getByRole("button", { name }).click();
}

/** From any support tab, approves the application of the shop or rider `name`. Ends on the Partners tab. */
export async function approveApplication(agentPage, name) {
  await openPartner(agentPage, { list: "New", name });
  await tapButton(agentPage, "Approve");
  await answerDialog(agentPage, "Approve");
  await getButton(agentPage, "Suspend").waitFor();
  await tapButton(agentPage, "Back");
}
