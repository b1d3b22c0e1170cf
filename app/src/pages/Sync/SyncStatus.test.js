import { act, screen, userEvent } from "@testing-library/react-native";
import { createOpResponse } from "../../../test/openWorkspace";
import { renderPage, TEST_USER } from "../../../test/renderPage";
import SyncStatus from "./SyncStatus";

const COLLEAGUE = { id: "membership-2", userId: "user-2", name: "Priya Shah" };

/** Renders the page with a new project that the server has refused. */
async function renderRejectedProject() {
  const post = jest.fn(async (url, { ops }) =>
    createOpResponse(ops, () => ({ code: "forbidden" })),
  );
  const { workspace } = await renderPage(SyncStatus, { client: { post } });
  await act(async () => {
    await workspace.createRecord("project", { name: "Wattle Rise", reference: "WR-02" });
    await workspace.engine.sync();
  });
  return { workspace, post };
}

test("shows a rejected change with its reason and content, and Retry sends it again", async () => {
  const { post } = await renderRejectedProject();
  expect(screen.getByText(/You no longer have permission/)).toBeOnTheScreen();
  expect(screen.getByText("Reference: WR-02")).toBeOnTheScreen();

  post.mockImplementation(async (url, { ops }) => createOpResponse(ops));
  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.queryByText("New project")).toBeNull();
});

test("discards a rejected change only after confirmation", async () => {
  const { workspace } = await renderRejectedProject();

  await userEvent.press(screen.getByRole("button", { name: "Discard" }));
  await screen.findByText("Discard “New project”?");
  expect(workspace.countUnsentWork()).toBe(1);
  await userEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1));

  expect(workspace.countUnsentWork()).toBe(0);
});

test("shows both copies of a field conflict in the user's words", async () => {
  const conflict = {
    id: "conflict-1",
    kind: "field",
    entity: "defect",
    recordId: "defect-1",
    kept: { userId: COLLEAGUE.userId, values: { dueDate: "2027-03-15" } },
    replaced: { userId: TEST_USER.id, values: { dueDate: null } },
  };
  await renderPage(SyncStatus, { records: { membership: [COLLEAGUE], conflict: [conflict] } });

  expect(await screen.findByText("Two people changed this defect")).toBeOnTheScreen();
  for (const text of [
    "Kept: Priya Shah’s",
    "Due date: 15 Mar 2027",
    "Replaced: yours",
    "Due date: Left blank",
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});
