import testAccounts from "../../../dev/testAccounts.json" with { type: "json" };
import { importModules } from "../../src/importModules.js";
import { addMembership, signUp } from "../apiClient.js";

/**
 * Creates the demo organisation through the API, then runs each module of steps/ in name order.
 * A step default-exports `async (demo) => {}` and may add what later steps need to `demo`, which
 * starts as `{ server, members }`; `members` holds an ApiClient under each key of testAccounts.json.
 */
export async function seedDemoData(server) {
  const { organisationName, password, accounts } = testAccounts;
  const members = {};
  for (const [key, { name, email, ...membership }] of Object.entries(accounts)) {
    const isOwner = membership.role === "owner";
    const client = await signUp(server, {
      name,
      email,
      password,
      organisationName: isOwner ? organisationName : undefined,
    });
    members[key] = isOwner
      ? client
      : await addMembership(server, members.owner.orgId, client, membership);
  }
  const demo = { server, members };
  for (const { default: runStep } of await importModules("../dev/seed/steps/*.js"))
    await runStep(demo);
  return demo;
}
