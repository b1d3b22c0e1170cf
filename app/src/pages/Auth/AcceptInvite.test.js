import { screen } from "@testing-library/react-native";
import { renderPage, TEST_USER } from "../../../test/renderPage";
import AcceptInvite from "./AcceptInvite";

test("an invite to a lapsed organisation says why it cannot be accepted", async () => {
  const invite = {
    status: "pending",
    email: TEST_USER.email,
    organisationName: "Flowrite Plumbing",
    isPlanLapsed: true,
  };
  const sendPreview = async () => invite;

  await renderPage(AcceptInvite, {
    params: { id: "invite", token: "token" },
    client: { get: sendPreview, post: sendPreview },
  });

  expect(await screen.findByText(/plan of Flowrite Plumbing has ended/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Accept invite" })).toBeNull();
});
