import { MAX_INDUCTION_ATTENDEES } from "@stringline/domain/schemas/induction";
import { canChangeInduction } from "@stringline/domain/siteRules";
import { StyleSheet } from "react-native";
import AttendeeCard from "../../components/Induction/AttendeeCard";
import TopicList from "../../components/Induction/TopicList";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Column from "../../components/ui/Column";
import DetailGrid from "../../components/ui/DetailGrid";
import Notice from "../../components/ui/Notice";
import OptionsButton from "../../components/ui/OptionsButton";
import RecordList from "../../components/ui/RecordList";
import SectionHeader from "../../components/ui/SectionHeader";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useCachedRecord, useRecord } from "../../hooks/useRecords";
import { spacing } from "../../styles/tokens";
import { formatDate, formatTime } from "../../utils/Date/dates";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

function InductionContent({ navigation, induction }) {
  const { id: inductionId, projectId, siteId, heldAt, attendees } = induction;
  const workspace = useWorkspace();
  const { confirm } = useDialogs();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const site = useCachedRecord("site", siteId);
  const canChange =
    !isReadOnly && attendees.length === 0 && canChangeInduction(membership, induction);
  const isFull = attendees.length >= MAX_INDUCTION_ATTENDEES;
  const [deleteInduction] = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Delete this induction?",
      message: "Nobody has signed it.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await workspace.deleteRecord("induction", inductionId);
  });
  const options = [
    {
      value: "register",
      icon: "people-outline",
      label: "Open the site's register",
      onPress: () => navigation.navigate("InductionRegister", { siteId }),
    },
    canChange && {
      value: "edit",
      icon: "create-outline",
      label: "Edit topics",
      onPress: () => navigation.navigate("InductionForm", { projectId, siteId, inductionId }),
    },
    canChange && {
      value: "delete",
      icon: "trash-outline",
      label: "Delete induction",
      isDestructive: true,
      onPress: deleteInduction,
    },
  ];

  const summary = (
    <Column gap="md" style={styles.summary}>
      <Card>
        <DetailGrid
          details={[
            { label: "Date", value: formatDate(heldAt, site?.timeZone) },
            { label: "Time", value: formatTime(heldAt, site?.timeZone) },
            { label: "Held by", value: induction.inductorName, isWide: true },
          ]}
        />
      </Card>
      <SectionHeader title="Topics covered" />
      <TopicList topics={induction.topics} />
      <SectionHeader title="Attendees" detail={`${attendees.length} signed`} />
    </Column>
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Induction"
          subtitle={formatSiteLine(site)}
          actions={<OptionsButton title="Induction" label="Induction options" options={options} />}
        />
      }
      footer={
        !isReadOnly && (
          <Footer
            hint={
              isFull && `An induction holds up to ${MAX_INDUCTION_ATTENDEES} people. Start another.`
            }
          >
            <Button
              fill
              icon="create-outline"
              label="Collect signatures"
              disabled={isFull}
              onPress={() => navigation.navigate("InductionSigning", { inductionId })}
            />
          </Footer>
        )
      }
    >
      <RecordList
        data={attendees}
        ListHeaderComponent={summary}
        emptyState={
          <ScrollBody gap="xs">
            {summary}
            <Notice message="Go through the topics, then hand the phone to each attendee to sign." />
          </ScrollBody>
        }
        renderItem={({ item }) => <AttendeeCard attendee={item} timeZone={site?.timeZone} />}
      />
    </Screen>
  );
}

export default function InductionDetail({ navigation, route }) {
  const query = useRecord("induction", route.params.inductionId);
  if (!query.record) return <RecordPlaceholder title="Induction" query={query} />;
  return <InductionContent navigation={navigation} induction={query.record} />;
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
});
