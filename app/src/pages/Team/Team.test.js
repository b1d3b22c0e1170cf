import { getDefaultPerms } from "@stringline/domain/permissions";
import { screen, userEvent } from "@testing-library/react-native";
import { renderPage } from "../../../test/renderPage";
import { AppError } from "../../utils/Errors/AppError";
import Plan from "../Plan/Plan";
import InviteForm from "./InviteForm";
import MemberDetail from "./MemberDetail";
import Team from "./Team";

const STAFF = {
  id: "membership-2",
  userId: "user-2",
  name: "Leo Marino",
  email: "leo@example.com",
  role: "staff",
  perms: getDefaultPerms("staff"),
  disciplines: [],
  licences: [],
};
const MEMBER_PAGE_OPTIONS = {
  params: { membershipId: STAFF.id },
  records: { membership: [STAFF] },
};

test("Team hides the invite button from an inspector", async () => {
  await renderPage(Team, { role: "inspector", records: { membership: [STAFF] } });

  expect(await screen.findByText("Leo Marino")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Invite by email" })).toBeNull();
});

test("MemberDetail hides removal from a manager without manageTeam", async () => {
  await renderPage(MemberDetail, { ...MEMBER_PAGE_OPTIONS, role: "manager" });

  expect(await screen.findByText("Ask an admin to change these.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Remove from team" })).toBeNull();
});

test("InviteForm shows already_member under the email and keeps the text", async () => {
  const post = () =>
    Promise.reject(new AppError("already_member", "email already belongs to a member"));
  await renderPage(InviteForm, { client: { post } });

  await userEvent.paste(screen.getByLabelText("Email"), STAFF.email);
  await userEvent.press(screen.getByRole("button", { name: "Send invite" }));

  expect(
    await screen.findByText("Someone with this email is already on your team."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(STAFF.email);
});

test("Plan says that plans cannot be bought when the billing gateway is absent", async () => {
  await renderPage(Plan, { organisation: { plan: "lapsed" } });

  expect(screen.getByText("Plans can't be bought in this version of the app")).toBeOnTheScreen();
});
