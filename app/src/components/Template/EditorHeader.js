import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useUnfinishedItem } from "../../hooks/useTemplateDraft";
import { spacing } from "../../styles/tokens";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import TemplateCard from "./TemplateCard";

function UnfinishedItemNotice({ templateId }) {
  const navigation = useNavigation();
  const [unfinishedItem] = useUnfinishedItem(templateId);
  if (!unfinishedItem) return null;
  const { itemId, sectionId, values } = unfinishedItem;
  return (
    <Notice
      tone="amber"
      title="You were partway through an item"
      message={values.text}
      action={{
        label: "Finish the item",
        onPress: () =>
          navigation.navigate("TemplateItemForm", {
            templateId,
            itemId,
            sectionId,
            restoredValues: values,
          }),
      }}
    />
  );
}

/** `template` is the saved template, if there is one. */
export default function EditorHeader({ template, draft }) {
  const navigation = useNavigation();
  const templateId = template?.id;
  return (
    <Column gap="md" style={styles.header}>
      {template?.version > draft.baseVersion && (
        <Notice
          tone="amber"
          title={`Version ${template.version} was saved while you were editing`}
          message="Saving makes your copy the newest version. The other stays in the version history."
        />
      )}
      <UnfinishedItemNotice templateId={templateId} />
      <TemplateCard
        template={draft}
        trailing={<Icon name="create-outline" colour="primary" />}
        onPress={() => navigation.navigate("TemplateDetailsForm", { templateId })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
