import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { renderPage } from "../../../test/renderPage";
import { useDialogs } from "../../context/DialogContext";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useOpenTarget } from "../../hooks/useOpenTarget";
import { AppError } from "../../utils/Errors/AppError";
import LocationSheet from "../Run/LocationSheet";
import InviteContractorSheet from "../Team/InviteContractorSheet";
import Button from "../ui/Button";
import OptionSheet from "./OptionSheet";
import PromptSheet from "./PromptSheet";

const QUESTION = "Discard your changes?";
const PROMPT_PROPS = { title: "Add a comment", label: "Comment" };

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));
const enterText = async (label) =>
  fireEvent.changeText(await screen.findByLabelText(label), "Typed");

/** Returns a mock that receives the sheet's answer. */
async function openSheet(SheetComponent, props) {
  const onAnswer = jest.fn();
  function Page() {
    const { openDialog } = useDialogs();
    return <Button label="Open" onPress={() => openDialog(SheetComponent, props).then(onAnswer)} />;
  }
  await renderPage(Page);
  await pressButton("Open");
  return onAnswer;
}

test.each([
  ["Comment", "Close", PromptSheet, PROMPT_PROPS],
  ["Latitude and longitude", "Close", LocationSheet, {}],
  ["Latitude and longitude", "Not now", LocationSheet, {}],
  ["Email", "Close", InviteContractorSheet, {}],
  ["Search or type your own", "Close", OptionSheet, { options: [], allowsCustomValue: true }],
])(
  "with text in %s, %s closes the sheet only after Discard",
  async (label, buttonName, SheetComponent, props) => {
    const onAnswer = await openSheet(SheetComponent, props);
    await enterText(label);

    await pressButton(buttonName);
    expect(onAnswer).not.toHaveBeenCalled();
    await pressButton("Discard");

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(null));
  },
);

test("Android back asks, and Keep editing keeps the text", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const onAnswer = await openSheet(PromptSheet, PROMPT_PROPS);
  await enterText("Comment");

  await act(addBackListener.mock.lastCall[1]);
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Typed");
  expect(onAnswer).not.toHaveBeenCalled();
});

test("an unchanged sheet closes without a question", async () => {
  const onAnswer = await openSheet(PromptSheet, { ...PROMPT_PROPS, initialValue: "Saved" });

  await pressButton("Close");

  expect(onAnswer).toHaveBeenCalledWith(null);
});

test("a failed save keeps the prompt's text and shows the error", async () => {
  const onSave = () => Promise.reject(new AppError("storage_failed", "disk is full"));
  const onAnswer = await openSheet(PromptSheet, { ...PROMPT_PROPS, onSave });
  await enterText("Comment");

  await pressButton("Save");

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Typed");
  expect(onAnswer).not.toHaveBeenCalled();
});

test("a notification of another organisation asks before it replaces an edited form", async () => {
  function Page() {
    const openRequest = useOpenTarget();
    useDiscardGuard(true);
    return <Button label="Open" onPress={() => openRequest({ orgId: "other" })} />;
  }
  const { session } = await renderPage(Page);
  session.refreshMemberships = jest.fn();

  await pressButton("Open");

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  expect(session.refreshMemberships).not.toHaveBeenCalled();
});
