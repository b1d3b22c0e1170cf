import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import { MAX_TEMPLATE_ITEMS } from "@stringline/domain/limits";
import { countTemplateItems } from "@stringline/domain/templates";
import { showError, showErrorMessage, showToast } from "../components/ui/toasts";
import { useWorkspace } from "../context/WorkspaceContext";
import {
  findItemPosition,
  getAdjacentPosition,
  insertAt,
  moveRow,
  placeItem,
  removeItem,
} from "../utils/Templates/outline";
import { useOptionSheets } from "./useOptionSheets";

/** The editor's actions on the sections and items of `draft`. */
export function useOutlineActions({ templateId, draft, updateDraft }) {
  const navigation = useNavigation();
  const { createId } = useWorkspace();
  const { openMenu } = useOptionSheets();
  const { sections } = draft;

  const changeSections = (change) =>
    updateDraft((latest) => ({ sections: change(latest.sections) })).catch(showError);
  const moveItem = (item, position) =>
    changeSections((latest) => placeItem(latest, item, position));
  const editItem = (item) =>
    navigation.navigate("TemplateItemForm", { templateId, itemId: item.id });
  const editSection = (section) =>
    navigation.navigate("TemplateSectionForm", { templateId, sectionId: section?.id });

  function runWithinItemLimit(addItem) {
    if (countTemplateItems(draft) < MAX_TEMPLATE_ITEMS) addItem();
    else showErrorMessage(`A checklist can have up to ${formatCount(MAX_TEMPLATE_ITEMS, "item")}.`);
  }

  function chooseSection(item, { sectionId: currentId }) {
    const options = sections.map(
      ({ id, title, items }) =>
        id !== currentId && {
          value: id,
          label: title,
          onPress: () => moveItem(item, { sectionId: id, index: items.length }),
        },
    );
    return openMenu("Move to the end of", options);
  }

  function deleteItem(item, position) {
    changeSections((latest) => removeItem(latest, item.id));
    showToast("Item deleted", { label: "Undo", onPress: () => moveItem(item, position) });
  }

  function openItemMenu(item) {
    const position = findItemPosition(sections, item.id);
    const above = getAdjacentPosition(sections, position, -1);
    const below = getAdjacentPosition(sections, position, 1);
    const duplicateItem = () =>
      moveItem({ ...item, id: createId() }, { ...position, index: position.index + 1 });
    return openMenu(item.text, [
      above && {
        value: "up",
        icon: "arrow-up",
        label: "Move up",
        onPress: () => moveItem(item, above),
      },
      below && {
        value: "down",
        icon: "arrow-down",
        label: "Move down",
        onPress: () => moveItem(item, below),
      },
      sections.length > 1 && {
        value: "section",
        icon: "swap-vertical",
        label: "Move to another section",
        onPress: () => chooseSection(item, position),
      },
      {
        value: "duplicate",
        icon: "copy-outline",
        label: "Duplicate item",
        onPress: () => runWithinItemLimit(duplicateItem),
      },
      {
        value: "delete",
        icon: "trash-outline",
        label: "Delete item",
        isDestructive: true,
        onPress: () => deleteItem(item, position),
      },
    ]);
  }

  function openSectionMenu(section) {
    const index = sections.indexOf(section);
    const omitSection = (latest) => latest.filter(({ id }) => id !== section.id);
    const moveSection = (toIndex) =>
      changeSections((latest) => insertAt(omitSection(latest), toIndex, section));
    function deleteSection() {
      changeSections(omitSection);
      showToast("Section deleted", { label: "Undo", onPress: () => moveSection(index) });
    }
    return openMenu(section.title, [
      {
        value: "edit",
        icon: "create-outline",
        label: "Edit section",
        onPress: () => editSection(section),
      },
      index > 0 && {
        value: "up",
        icon: "arrow-up",
        label: "Move up",
        onPress: () => moveSection(index - 1),
      },
      index < sections.length - 1 && {
        value: "down",
        icon: "arrow-down",
        label: "Move down",
        onPress: () => moveSection(index + 1),
      },
      {
        value: "delete",
        icon: "trash-outline",
        label: "Delete section",
        description:
          section.items.length > 0
            ? `With its ${formatCount(section.items.length, "item")}`
            : undefined,
        isDestructive: true,
        onPress: deleteSection,
      },
    ]);
  }

  return {
    addItem: (section) =>
      runWithinItemLimit(() =>
        navigation.navigate("TemplateItemForm", { templateId, sectionId: section.id }),
      ),
    addSection: editSection,
    editItem,
    openItemMenu,
    openSectionMenu,
    reorderRows: ({ from, to }) => changeSections((latest) => moveRow(latest, from, to)),
  };
}
