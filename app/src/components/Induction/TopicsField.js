import { useState } from "react";
import { useController } from "react-hook-form";
import { useDialogs } from "../../context/DialogContext";
import FieldFrame from "../Form/FieldFrame";
import CheckRow from "../ui/CheckRow";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

export const CORE_TOPICS = [
  "Site rules, hours and sign-in",
  "Site hazards and their controls",
  "Emergency procedures and assembly point",
  "First aid and reporting incidents",
  "Personal protective equipment",
];
const OTHER_TOPICS = [
  "Safe work method statements",
  "Working at heights and scaffolds",
  "Plant, deliveries and traffic",
  "Electrical safety and underground services",
  "Silica dust, asbestos and chemicals",
  "Amenities, waste and sediment control",
];

/** The form field `topics`: a tick list of the usual topics, to which others can be added. */
export default function TopicsField() {
  const { promptText } = useDialogs();
  const { field, fieldState } = useController({ name: "topics" });
  const [knownTopics, setKnownTopics] = useState([...CORE_TOPICS, ...OTHER_TOPICS]);
  const topics = [...new Set([...knownTopics, ...field.value])];

  function handleToggle(toggledTopic) {
    setKnownTopics(topics);
    field.onChange(
      topics.filter((topic) => field.value.includes(topic) !== (topic === toggledTopic)),
    );
  }

  async function handleAdd() {
    const topic = await promptText({
      title: "Add a topic",
      label: "Topic",
      requiredMessage: "Enter a topic.",
      submitLabel: "Add topic",
    });
    if (topic && !field.value.includes(topic)) field.onChange([...field.value, topic]);
  }

  return (
    <FieldFrame
      label="Topics covered"
      error={fieldState.error?.message}
      hint="Topics lock at the first signature."
    >
      <ListCard>
        {topics.map((topic) => (
          <CheckRow
            key={topic}
            title={topic}
            isChecked={field.value.includes(topic)}
            onPress={() => handleToggle(topic)}
          />
        ))}
        <ListRow
          leading={<Icon name="add" size={24} colour="primary" />}
          title="Add another topic"
          titleColour="blue"
          trailing={null}
          onPress={handleAdd}
        />
      </ListCard>
    </FieldFrame>
  );
}
