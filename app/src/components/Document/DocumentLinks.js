import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { sortByText } from "../../hooks/useProjects";
import { useRecords } from "../../hooks/useRecords";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import { showToast } from "../ui/toasts";

function describeLink(link, templates) {
  const template = templates.find(({ id }) => id === link.templateId);
  const items = template?.sections.flatMap((section) => section.items) ?? [];
  const index = items.findIndex(({ id }) => id === link.itemId);
  return index === -1
    ? { title: "An item that has been removed", subtitle: template?.name }
    : { title: items[index].text, subtitle: `${template.name}, item ${index + 1}` };
}

/** The checklist items that show `document` in a run. */
export default function DocumentLinks({ document, isEditable }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { chooseOption } = useDialogs();
  const { records: templates } = useRecords("template");
  const links = useRecords("documentLink").records.filter(
    ({ documentId }) => documentId === document.id,
  );
  const [restoreLink] = useAction(({ documentId, templateId, itemId }) =>
    workspace.createRecord("documentLink", { documentId, templateId, itemId }),
  );
  const [removeLink] = useAction(async (link) => {
    await workspace.deleteRecord("documentLink", link.id);
    showToast("Link removed", { label: "Undo", onPress: () => restoreLink(link) });
  });

  async function handleAdd() {
    const options = sortByText(
      templates.filter(({ archived }) => !archived),
      "name",
    ).map(({ id, name, builtIn }) => ({
      value: id,
      label: name,
      description: builtIn ? "Ready-made" : "Your organisation's",
    }));
    const choice = await chooseOption({ title: "Which checklist?", options });
    if (choice)
      navigation.navigate("DocumentLinkPicker", {
        documentId: document.id,
        templateId: choice.value,
      });
  }

  return (
    <>
      <SectionHeader
        title="Linked checklist items"
        action={
          isEditable && {
            icon: "link",
            label: "Link",
            "aria-label": "Link to a checklist item",
            onPress: handleAdd,
          }
        }
      />
      {links.length === 0 && (
        <Card>
          <AppText variant="label" colour="secondaryText">
            None yet. A linked document opens from that item during this project&apos;s inspections.
          </AppText>
        </Card>
      )}
      <ListCard>
        {links.map((link) => {
          const { title, subtitle } = describeLink(link, templates);
          const removeButton = (
            <IconButton
              icon="close"
              size={20}
              colour="secondaryText"
              label={`Unlink ${title}`}
              onPress={() => removeLink(link)}
            />
          );
          return (
            <ListRow
              key={link.id}
              title={title}
              subtitle={subtitle}
              trailing={isEditable && removeButton}
            />
          );
        })}
      </ListCard>
    </>
  );
}
