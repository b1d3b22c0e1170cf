import { getLatestVersion, listPlanPages } from "@stringline/domain/documents";
import { DEFECT_STATUSES } from "@stringline/domain/enums";
import { formatCount, formatDefectNumber, STATUS_LABELS } from "@stringline/domain/labels";
import { useState } from "react";
import { StyleSheet } from "react-native";
import PinLegend from "../../components/Map/PinLegend";
import PageStepper from "../../components/Plan/PageStepper";
import PlanSheet from "../../components/Plan/PlanSheet";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import IconButton from "../../components/ui/IconButton";
import Notice from "../../components/ui/Notice";
import { useGateways } from "../../context/GatewayContext";
import { useOpenDocument, useVersionFile } from "../../hooks/useDocumentFiles";
import { useIsReadOnly } from "../../hooks/useMembership";
import { useOptionSheets } from "../../hooks/useOptionSheets";
import { useAllOlderRecords, useProjects } from "../../hooks/useProjects";
import { useRecord, useRecords } from "../../hooks/useRecords";
import { TONE_BY_VALUE } from "../../styles/tokens";
import { createSiteOptions } from "../../utils/Sites/createSiteOptions";

const LEGEND_ENTRIES = DEFECT_STATUSES.map((status) => ({
  tone: TONE_BY_VALUE[status],
  label: STATUS_LABELS[status],
}));

function createPin({ id, planPosition: { x, y }, sequenceNumber, title, status }) {
  return {
    key: id,
    x,
    y,
    tone: TONE_BY_VALUE[status],
    text: sequenceNumber && sequenceNumber < 10_000 ? String(sequenceNumber) : undefined,
    label: `${sequenceNumber ? formatDefectNumber(sequenceNumber) : "New defect"}, ${title}, ${STATUS_LABELS[status]}`,
  };
}

function PlanContent({ navigation, document, version, initialPageNumber }) {
  const { haptics } = useGateways();
  const { resolveOption } = useOptionSheets();
  const isReadOnly = useIsReadOnly();
  const [shareFile, isSharing] = useVersionFile("shareFile");
  const [openDocument] = useOpenDocument();
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [isPlacing, setIsPlacing] = useState(false);
  const sites = (useProjects().sitesByProjectId.get(document.projectId) ?? []).filter(
    ({ archived }) => !archived,
  );
  const defects = useRecords("defect").records.filter(
    ({ planPosition }) => planPosition?.versionId === version.id,
  );
  useAllOlderRecords("defect", { projectId: document.projectId, status: "closed" });
  const pages = listPlanPages(version);
  const latestVersion = getLatestVersion(document);
  const canRaise = !isReadOnly && sites.length > 0;
  const listPageDefects = (number) =>
    defects.filter(({ planPosition }) => planPosition.page === number);

  async function raiseDefect({ x, y }) {
    haptics.playSelection();
    setIsPlacing(false);
    const choice = await resolveOption("Which site?", createSiteOptions(sites));
    const planPosition = { documentId: document.id, versionId: version.id, page: pageNumber, x, y };
    if (choice) navigation.push("DefectForm", { defaults: { siteId: choice.value, planPosition } });
  }

  const raiseHint = isPlacing
    ? "Tap the spot on the plan."
    : "Press and hold a spot to pin a defect.";
  return (
    <Screen
      header={
        <StackHeader
          title={document.title}
          subtitle={`Version ${version.n} · ${formatCount(defects.length, "pin")}`}
          actions={
            <IconButton
              icon="share-outline"
              label="Share"
              disabled={isSharing}
              onPress={() => shareFile(version)}
            />
          }
        />
      }
      footer={
        <Footer
          hint={
            canRaise
              ? raiseHint
              : !isReadOnly && "This project needs a site before a defect can be raised."
          }
        >
          <Button
            fill
            variant="secondary"
            icon={isPlacing ? "close" : "location-outline"}
            label={isPlacing ? "Cancel" : "Pin a new defect"}
            disabled={!canRaise}
            onPress={() => setIsPlacing(!isPlacing)}
          />
        </Footer>
      }
    >
      {version !== latestVersion && (
        <Notice
          tone="amber"
          message={`Superseded by version ${latestVersion.n}.`}
          action={{
            label: "See the current version",
            onPress: () => openDocument(document),
          }}
          style={styles.notice}
        />
      )}
      {defects.length > 0 && <PinLegend entries={LEGEND_ENTRIES} />}
      <PlanSheet
        page={pages[pageNumber - 1]}
        pins={listPageDefects(pageNumber).map((defect) => ({
          ...createPin(defect),
          onPress: isPlacing
            ? undefined
            : () => navigation.push("DefectDetail", { defectId: defect.id }),
        }))}
        onTap={isPlacing ? raiseDefect : undefined}
        onLongPress={canRaise ? raiseDefect : undefined}
      />
      <PageStepper
        pageNumber={pageNumber}
        pageCount={pages.length}
        filePageCount={version.rendering.pageCount}
        describePage={(number) => formatCount(listPageDefects(number).length, "pin")}
        onChange={setPageNumber}
      />
    </Screen>
  );
}

/** Params: `{ documentId, versionId, page? }`. */
export default function PlanViewer({ navigation, route }) {
  const { documentId, versionId, page = 1 } = route.params;
  const query = useRecord("document", documentId);
  const version = query.record?.versions.find(({ id }) => id === versionId);
  if (!listPlanPages(version)[page - 1])
    return (
      <RecordPlaceholder
        title="Plan"
        query={query.record ? { error: { code: "not_found" } } : query}
      />
    );
  return (
    <PlanContent
      key={`${versionId}/${page}`}
      navigation={navigation}
      document={query.record}
      version={version}
      initialPageNumber={page}
    />
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});
