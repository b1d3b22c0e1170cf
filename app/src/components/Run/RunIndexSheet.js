import { Fragment } from "react";
import { View } from "react-native";
import { getSectionRowId, listEntryGroups } from "../../utils/Run/runRows";
import Sheet from "../Modal/Sheet";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Divider from "../ui/Divider";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import SegmentedControl from "../ui/SegmentedControl";

/** The result that each filter keeps. */
const FILTER_RESULTS = { Unanswered: null, Failed: "fail" };

function GroupRow({ group, counts, onSelect }) {
  const { section, instance, title } = group;
  const isAnswered = counts.answered === counts.total;
  const trailing = (
    <Row>
      {counts.fail > 0 && <Chip label={`${counts.fail} failed`} tone="red" />}
      <AppText
        variant="label"
        colour="secondaryText"
      >{`${counts.answered} of ${counts.total}`}</AppText>
    </Row>
  );
  return (
    <ListRow
      leading={
        <Icon
          name={isAnswered ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          colour={isAnswered ? "pass" : "inputBorder"}
        />
      }
      title={title}
      subtitle={instance && section.title}
      trailing={trailing}
      onPress={() => onSelect({ type: "showSection", section, instanceId: instance?.id })}
    />
  );
}

/** The filters and the sections with their counts. Resolves with an action for reduceListState. */
export default function RunIndexSheet({ runState, entries, filter, onSelect, onClose }) {
  const filters = Object.entries(FILTER_RESULTS).map(([name, result]) => ({
    name,
    keys: new Set(
      entries.filter((entry) => runState.getResult(entry) === result).map(({ key }) => key),
    ),
  }));
  const options = [
    { value: "All", label: "All" },
    ...filters.map(({ name, keys }) => ({ value: name, label: `${name} ${keys.size}` })),
  ];
  return (
    <Sheet title="Sections" onClose={onClose}>
      <SegmentedControl
        label="Show"
        options={options}
        value={filter?.name ?? "All"}
        onChange={(value) =>
          onSelect({
            type: "setFilter",
            filter: filters.find(({ name }) => name === value) ?? null,
          })
        }
      />
      <View>
        {listEntryGroups(entries).map((group, index) => (
          <Fragment key={group.instance?.id ?? getSectionRowId(group.section)}>
            {index > 0 && <Divider />}
            <GroupRow
              group={group}
              counts={runState.countResults(group.entries)}
              onSelect={onSelect}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
