import { screen, userEvent } from "@testing-library/react-native";
import { renderPage } from "../../../test/renderPage";
import ProjectForm from "./ProjectForm";

const PROJECT = {
  id: "project-1",
  name: "Wattle Rise",
  reference: "WR-02",
  client: null,
  approvalNumbers: [],
  nccEdition: null,
};

test("shows an error under an empty name", async () => {
  await renderPage(ProjectForm);

  await userEvent.press(screen.getByRole("button", { name: "Save project" }));

  expect(await screen.findByText("Enter a name for the project.")).toBeOnTheScreen();
});

test("queues only the edited fields of an existing project", async () => {
  const { workspace } = await renderPage(ProjectForm, {
    params: { projectId: PROJECT.id },
    records: { project: [PROJECT] },
  });

  await userEvent.paste(screen.getByLabelText("Approval numbers"), "CDC 1, DA 2");
  await userEvent.press(screen.getByRole("button", { name: "Save project" }));

  expect(workspace.opQueue.list().map((op) => op.payload)).toEqual([
    { approvalNumbers: ["CDC 1", "DA 2"] },
  ]);
});
