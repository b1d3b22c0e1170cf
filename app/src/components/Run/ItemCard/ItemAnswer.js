import { isLimitBreached } from "@stringline/domain/measurement";
import { useGateways } from "../../../context/GatewayContext";
import { useDraftText } from "../../../hooks/useDraftText";
import { useRunActions } from "../../../hooks/useRunValue";
import { showError } from "../../ui/toasts";
import ReadingBox from "../ReadingBox";
import ResultButtons from "./ResultButtons";

function MeasuredAnswer({ entry, entryState, onSelect }) {
  const { measurement } = entry.item;
  const { saveResults } = useRunActions();
  const inputProps = useDraftText(entryState.measuredValue, (text) =>
    saveResults([entry], { measuredValue: text.trim() || null }),
  );

  function handleSelect(result) {
    inputProps.onBlur();
    onSelect(result);
  }

  return (
    <>
      <ReadingBox aria-label="Reading" measurement={measurement} {...inputProps} />
      <ResultButtons
        result={entryState.result}
        suggestedResult={isLimitBreached(measurement, inputProps.value) ? "fail" : null}
        onSelect={handleSelect}
      />
    </>
  );
}

/** The reading, if the item takes one, and the four results. */
export default function ItemAnswer({ entry, entryState }) {
  const { haptics } = useGateways();
  const { saveResults } = useRunActions();

  function handleSelect(result) {
    haptics.playSelection();
    saveResults([entry], { result }).catch(showError);
  }

  if (!entry.item.measurement)
    return <ResultButtons result={entryState.result} onSelect={handleSelect} />;
  // The key flushes and drops a draft when the list recycles this card for another entry.
  return (
    <MeasuredAnswer key={entry.key} entry={entry} entryState={entryState} onSelect={handleSelect} />
  );
}
