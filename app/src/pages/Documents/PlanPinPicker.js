import { listPlanPages } from "@stringline/domain/documents";
import { useState } from "react";
import PageStepper from "../../components/Plan/PageStepper";
import PlanSheet from "../../components/Plan/PlanSheet";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import { useGateways } from "../../context/GatewayContext";
import { useCachedRecord } from "../../hooks/useRecords";

/**
 * Params: `{ documentId, versionId, position?, returnTo }`, `position` being `{ page, x, y }`. The
 * route `returnTo` receives the param `pickedPlanPosition`.
 */
export default function PlanPinPicker({ navigation, route }) {
  const { documentId, versionId, returnTo } = route.params;
  const { haptics } = useGateways();
  const document = useCachedRecord("document", documentId);
  const version = document?.versions.find(({ id }) => id === versionId);
  const [position, setPosition] = useState(route.params.position);
  const [pageNumber, setPageNumber] = useState(position?.page ?? 1);
  const pages = listPlanPages(version);
  if (!pages[pageNumber - 1])
    return <RecordPlaceholder title="Plan" query={{ error: { code: "not_found" } }} />;
  const hasPin = position?.page === pageNumber;

  function handlePlace({ x, y }) {
    haptics.playSelection();
    setPosition({ page: pageNumber, x, y });
  }

  function handleConfirm() {
    navigation.popTo(
      returnTo,
      { pickedPlanPosition: { documentId, versionId, ...position } },
      { merge: true },
    );
  }

  return (
    <Screen
      header={
        <StackHeader title="Pin on plan" subtitle={`${document.title} · Version ${version.n}`} />
      }
      footer={
        <Footer hint={hasPin ? "Tap again to move the pin." : "Pinch to zoom, then tap the spot."}>
          <Button fill label="Use this spot" disabled={!hasPin} onPress={handleConfirm} />
        </Footer>
      }
    >
      <PlanSheet
        page={pages[pageNumber - 1]}
        pins={
          hasPin
            ? [{ key: "pin", x: position.x, y: position.y, tone: "red", label: "The pin" }]
            : []
        }
        onTap={handlePlace}
        onLongPress={handlePlace}
      />
      <PageStepper
        pageNumber={pageNumber}
        pageCount={pages.length}
        filePageCount={version.rendering.pageCount}
        onChange={setPageNumber}
      />
    </Screen>
  );
}
