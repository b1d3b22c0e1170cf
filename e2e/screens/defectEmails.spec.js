import { expect, test } from "../support/fixtures.js";
import { Phone } from "../support/Phone.js";

test("defect emails", async ({ demo, server, page }) => {
  const listEmails = () => server.inbox.listMessagesTo(demo.members.contractor.user.email);
  for (const [name, subjectPattern] of [
    ["email-assignment", /assigned/],
    ["email-sent-back", /sent back/],
  ]) {
    const findEmail = () => listEmails().find(({ subject }) => subjectPattern.test(subject));
    await expect.poll(findEmail, { timeout: 30_000 }).toBeDefined();
    await page.setContent(findEmail().html);
    await page.setViewportSize({ ...page.viewportSize(), height: 1100 });
    await new Phone(page).capture(name);
  }
});
