import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Chip from "../../components/ui/Chip";
import Notice from "../../components/ui/Notice";
import RecordList from "../../components/ui/RecordList";
import RowCard from "../../components/ui/RowCard";
import { useMembershipOfUser } from "../../hooks/useMembership";
import { useVersionHistory } from "../../hooks/useTemplates";
import { spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/Date/dates";
import { describeError } from "../../utils/Errors/describeError";

function VersionCard({ summary, latest, onPress }) {
  const author = useMembershipOfUser(summary.savedByUserId ?? undefined);
  const isLatest = summary === latest;
  const details = summary.savedAt ? [formatDate(summary.savedAt), author?.name] : ["Ready-made"];
  return (
    <RowCard
      icon={isLatest ? "checkmark-circle-outline" : "time-outline"}
      tone={isLatest ? "green" : "grey"}
      title={`Version ${summary.version}`}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={onPress}
    >
      {isLatest && <Chip tone="green" label="Current" />}
      <Chip label={formatCount(summary.itemCount, "item")} />
      {summary.name !== latest.name && <Chip label={`Named “${summary.name}”`} />}
    </RowCard>
  );
}

export default function TemplateHistory({ navigation, route }) {
  const { templateId } = route.params;
  const { versions, error, refetch } = useVersionHistory(templateId);
  const [latest] = versions;
  const notice = error ? (
    <Notice
      tone="amber"
      title="Older versions aren't on this phone"
      message={describeError(error)}
      action={{ label: "Try again", onPress: refetch }}
      style={styles.notice}
    />
  ) : (
    <Notice message="A started inspection keeps its version." style={styles.notice} />
  );
  return (
    <Screen header={<StackHeader title="Version history" subtitle={latest?.name} />}>
      <RecordList
        data={versions}
        error={error}
        keyExtractor={({ version }) => String(version)}
        ListHeaderComponent={notice}
        renderItem={({ item }) => (
          <VersionCard
            summary={item}
            latest={latest}
            onPress={() =>
              navigation.push("TemplateDetail", { templateId, templateVersion: item.version })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
