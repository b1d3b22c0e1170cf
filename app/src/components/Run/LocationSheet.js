import {
  formatCoordinates,
  hasCoordinates,
  parseCoordinates,
} from "@stringline/domain/coordinates";
import { useState } from "react";
import { useGateways } from "../../context/GatewayContext";
import { useAction } from "../../hooks/useAction";
import { useConfirmedDiscard } from "../../hooks/useDiscardGuard";
import TextBox from "../Form/TextBox";
import Sheet from "../Modal/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";

const FAILURE_MESSAGES = {
  denied: "Stringline can't use your location. Enter the coordinates, or carry on without them.",
  unavailable:
    "Your phone couldn't find its location. Enter the coordinates, or carry on without them.",
};

/** Resolves with `{ lat, lng, accuracyM? }`. `initialFailure` is "denied" or "unavailable". */
export default function LocationSheet({ site, initialFailure, onSelect, onClose }) {
  const { location, SheetTextInput } = useGateways();
  const [failure, setFailure] = useState(initialFailure);
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { coordinates, message } = parseCoordinates(text);
  const hasText = text.trim() !== "";
  const confirmDiscard = useConfirmedDiscard(hasText);
  const [requestReading, isLocating] = useAction(async () => {
    const { status, reading } = await location.requestReading();
    if (reading) onSelect(reading);
    else setFailure(status);
  });

  function handleSubmit() {
    setIsSubmitted(true);
    if (coordinates) onSelect(coordinates);
  }

  return (
    <Sheet title="Site location" hasUnsavedEdits={hasText} onClose={onClose}>
      <AppText colour="secondaryText">
        {FAILURE_MESSAGES[failure] ?? "Use your phone's location, or enter the coordinates."}
      </AppText>
      <TextBox
        Input={SheetTextInput}
        label="Latitude and longitude"
        hint="Like -33.8688, 151.2093, or paste a map link."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={text}
        error={isSubmitted ? message : undefined}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Row wrap justify="space-between">
        <TextButton
          icon="locate-outline"
          label={isLocating ? "Finding you…" : "Use my location"}
          disabled={isLocating}
          onPress={requestReading}
        />
        {site && hasCoordinates(site) && (
          <TextButton
            icon="location-outline"
            label="Use the site's pin"
            onPress={() => setText(formatCoordinates(site))}
          />
        )}
      </Row>
      <Button label="Save location" onPress={handleSubmit} />
      <Button label="Not now" variant="secondary" onPress={() => confirmDiscard(onClose)} />
    </Sheet>
  );
}
