import { useRun } from "../../context/RunContext";
import { useSectionInstances } from "../../hooks/useSectionInstances";
import Button from "../ui/Button";

/** Ends an instance's items, so that the next one needs no scroll back to the pills. */
export default function NextInstanceButton({ section, instances, instance }) {
  const { dispatch } = useRun();
  const { noun, canEditInstances, addInstance } = useSectionInstances(section);
  const nextInstance = instances[instances.indexOf(instance) + 1];
  if (nextInstance) {
    return (
      <Button
        variant="secondary"
        icon="arrow-forward"
        label={`Next: ${nextInstance.name}`}
        onPress={() => dispatch({ type: "showSection", section, instanceId: nextInstance.id })}
      />
    );
  }
  return (
    canEditInstances && (
      <Button variant="secondary" icon="add" label={`Add another ${noun}`} onPress={addInstance} />
    )
  );
}
