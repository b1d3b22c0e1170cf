import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useRun } from "../../context/RunContext";
import { spacing, tones } from "../../styles/tokens";
import { describeError } from "../../utils/Errors/describeError";
import AppText from "../ui/AppText";
import EmptyState from "../ui/EmptyState";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";

/** The list, under what must stay in view: a rejected completion and the active filter. */
export default function RunBody({ completionError, filter, children }) {
  const { dispatch } = useRun();
  const filterName = filter?.name.toLowerCase();
  return (
    <>
      {completionError && (
        <Notice
          tone="red"
          title="This inspection wasn't completed"
          message={`${describeError(completionError)} Check it, then complete it again.`}
          style={styles.notice}
        />
      )}
      {filter && (
        <Row style={styles.filterBar}>
          <Icon name="funnel" size={16} colour="blue" />
          <AppText variant="label" colour="blue" style={styles.filterText}>
            {formatCount(filter.keys.size, `${filterName} item`)}
          </AppText>
          <TextButton
            label="Show all"
            onPress={() => dispatch({ type: "setFilter", filter: null })}
          />
        </Row>
      )}
      {filter?.keys.size === 0 ? (
        <EmptyState
          icon="checkmark-done"
          title={`No ${filterName} items`}
          message="Show all to go back to the whole checklist."
        />
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingHorizontal: spacing.edge },
  filterBar: { paddingHorizontal: spacing.edge, backgroundColor: tones.blue.tint },
  filterText: { flex: 1 },
});
