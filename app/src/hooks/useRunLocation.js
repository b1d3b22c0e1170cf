import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import LocationSheet from "../components/Run/LocationSheet";
import { useDialogs } from "../context/DialogContext";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";

/**
 * Records where an inspection takes place, without ever holding up the run. With `isStarting` it asks
 * for a reading on mount. Returns `{ isLocating, editLocation }`.
 */
export function useRunLocation(inspectionId, isStarting) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { location } = useGateways();
  const { openDialog } = useDialogs();
  const getInspection = () => workspace.view.getRecord("inspection", inspectionId);

  async function saveReading({ lat, lng, accuracyM }) {
    // A slow fix can arrive after completion.
    if (getInspection()?.status !== "in_progress") return;
    const payload = { gpsLat: lat, gpsLng: lng, gpsAccuracyM: accuracyM ?? null };
    await workspace.saveEdits([{ entity: "inspection", recordId: inspectionId, payload }]);
  }

  const [editLocation] = useAction(async (failure) => {
    const site = workspace.view.getRecord("site", getInspection().siteId);
    const reading = await openDialog(LocationSheet, { site, initialFailure: failure });
    if (reading) await saveReading(reading);
  });

  const [captureLocation, isLocating] = useAction(async () => {
    const { status, reading } = await location.requestReading();
    if (typeof getInspection()?.gpsLat === "number") return;
    if (reading) await saveReading(reading);
    else if (status === "denied" && navigation.isFocused()) editLocation(status);
  });

  const handleMount = useEffectEvent(() => isStarting && captureLocation());
  useEffect(() => void handleMount(), []);

  return { isLocating, editLocation };
}
