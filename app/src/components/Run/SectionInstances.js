import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useRun } from "../../context/RunContext";
import { useRunActions, useRunValue } from "../../hooks/useRunValue";
import { useSectionInstances } from "../../hooks/useSectionInstances";
import { spacing } from "../../styles/tokens";
import { listSettledKeys } from "../../utils/Run/listState";
import { getInstanceLabel } from "../../utils/Run/runRows";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import IconButton from "../ui/IconButton";
import PillButton from "../ui/PillButton";
import Row from "../ui/Row";
import CollapsedItem from "./CollapsedItem";
import SetupDetails from "./SetupDetails";

function InstancePill({ section, instance, entries, isSelected }) {
  const { dispatch } = useRun();
  const { readRunState } = useRunActions();
  const { answered, total } = useRunValue((runState) => runState.countResults(entries));
  const hasFailure = useRunValue((runState) =>
    entries.some((entry) => runState.getResult(entry) === "fail" && !runState.isFixed(entry)),
  );
  const isAnswered = answered === total;

  function handlePress() {
    dispatch({ type: "collapse", keys: listSettledKeys(readRunState(), entries) });
    dispatch({ type: "selectInstance", section, instanceId: instance.id });
  }

  return (
    <PillButton
      label={instance.name}
      aria-label={`${instance.name}, ${answered} of ${total} answered`}
      icon={isAnswered && (hasFailure ? "alert-circle" : "checkmark-circle")}
      iconColour={hasFailure ? "red" : "green"}
      isSelected={isSelected}
      onPress={handlePress}
    />
  );
}

/** A repeatable section: a pill for each instance, then the card of the selected one. */
export default function SectionInstances({
  section,
  instances,
  instance,
  entriesByInstanceId,
  collapsedEntries,
}) {
  const { showsBlockers } = useRun();
  const { noun, canEditInstances, addInstance, openInstanceActions } = useSectionInstances(section);

  if (!instance) {
    return (
      <Card tone={showsBlockers ? "amber" : undefined} isTinted={showsBlockers} gap="md">
        <AppText colour="secondaryText">
          {canEditInstances
            ? `These checks are repeated for each ${noun}. Add at least one.`
            : "None added yet."}
        </AppText>
        {canEditInstances && <Button icon="add" label={`Add ${noun}`} onPress={addInstance} />}
      </Card>
    );
  }
  return (
    <>
      <View style={styles.pills}>
        {instances.map((candidate) => (
          <InstancePill
            key={candidate.id}
            section={section}
            instance={candidate}
            entries={entriesByInstanceId.get(candidate.id)}
            isSelected={candidate === instance}
          />
        ))}
        {canEditInstances && (
          <PillButton
            icon="add"
            iconColour="primary"
            aria-label={`Add ${noun}`}
            onPress={addInstance}
          />
        )}
      </View>
      <Card gap="md">
        <Row>
          <Column fill>
            <AppText role="heading" variant="heading">
              {instance.name}
            </AppText>
            <AppText variant="label" colour="secondaryText">
              {`${getInstanceLabel(section)} ${instances.indexOf(instance) + 1} of ${instances.length}`}
            </AppText>
          </Column>
          {canEditInstances && (
            <IconButton
              icon="create-outline"
              label={`Edit ${instance.name}`}
              size={22}
              style={styles.edit}
              onPress={() => openInstanceActions(instance)}
            />
          )}
        </Row>
        <SetupDetails fields={section.setupFields} values={instance.setupValues} />
        {collapsedEntries.length > 0 && (
          <View style={styles.answers}>
            {collapsedEntries.map((entry) => (
              <Fragment key={entry.key}>
                <Divider />
                <CollapsedItem entry={entry} isNested />
              </Fragment>
            ))}
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  edit: { marginRight: -spacing.lg, marginVertical: -spacing.xs },
  answers: { marginBottom: -spacing.lg },
});
