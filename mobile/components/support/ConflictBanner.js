import { Banner } from "../ui/index.js";

export function ConflictBanner() {
  return <Banner icon="account-lock-outline" message="You are involved in this, so another agent must handle it." />;
}
