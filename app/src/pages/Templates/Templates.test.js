import { screen, userEvent } from "@testing-library/react-native";
import { renderPage } from "../../../test/renderPage";
import TemplateDetail from "./TemplateDetail";
import TemplateItemForm from "./TemplateItemForm";
import Templates from "./Templates";

const createTemplate = (id, overrides) => ({
  id,
  name: id,
  inspectionType: id,
  discipline: "building",
  version: 1,
  builtIn: false,
  hasOutcome: true,
  setupFields: [],
  sections: [
    { id: "walls", title: "Walls", items: [{ id: "studs", text: "Studs are plumb", risk: "low" }] },
  ],
  ...overrides,
});
const records = { template: [createTemplate("Fence"), createTemplate("Deck", { archived: true })] };

test("lists an archived template only under the Archived filter", async () => {
  await renderPage(Templates, { records });
  expect(await screen.findByText("Fence")).toBeOnTheScreen();
  expect(screen.queryByText("Deck")).toBeNull();

  await userEvent.press(screen.getByRole("button", { name: "Archived" }));

  expect(await screen.findByText("Deck")).toBeOnTheScreen();
});

test("hides the edit button when the plan has lapsed", async () => {
  await renderPage(TemplateDetail, {
    records,
    params: { templateId: "Fence" },
    organisation: { plan: "lapsed" },
  });

  expect(await screen.findByText("Studs are plumb")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit template" })).toBeNull();
});

test("shows an error under an item without text", async () => {
  await renderPage(TemplateItemForm, {
    records,
    params: { templateId: "Fence", sectionId: "walls" },
  });

  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(await screen.findByText("Enter what to check.")).toBeOnTheScreen();
});

describe("with a member of another discipline", () => {
  const options = {
    membership: { disciplines: ["plumbing"] },
    records: {
      template: [createTemplate("Fence"), createTemplate("Drains", { discipline: "plumbing" })],
    },
  };

  test("starts on the member's discipline and offers the templates that it hides", async () => {
    await renderPage(Templates, options);
    expect(await screen.findByText("Drains")).toBeOnTheScreen();
    expect(screen.queryByText("Fence")).toBeNull();

    await userEvent.press(screen.getByRole("button", { name: /^Show 1 of yours/ }));

    expect(await screen.findByText("Fence")).toBeOnTheScreen();
  });

  test("searches every discipline", async () => {
    await renderPage(Templates, options);

    await userEvent.type(screen.getByLabelText("Search templates"), "fen");

    expect(await screen.findByText("Fence")).toBeOnTheScreen();
  });
});
