import { getLatestVersion, listPlanPages } from "@stringline/domain/documents";
import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useOpenDocument } from "../../hooks/useDocumentFiles";
import { colours } from "../../styles/tokens";
import {
  DOCUMENT_KIND_ICONS,
  DOCUMENT_KIND_LABELS,
  formatFileSize,
  RENDERING_ERROR_MESSAGES,
} from "../../utils/Documents/documentText";
import MediaImage from "../Media/MediaImage";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import UploadStatus, { hasUploadStatus } from "./UploadStatus";

/** The latest version: its first page, file details and state. */
export default function DocumentSummary({ document }) {
  const [openDocument] = useOpenDocument();
  const version = getLatestVersion(document);
  const { errorCode, pageCount } = version.rendering ?? {};
  const pages = listPlanPages(version);
  const facts = [
    DOCUMENT_KIND_LABELS[document.kind],
    pageCount && formatCount(pageCount, "page"),
    formatFileSize(version.sizeBytes),
  ];
  return (
    <Card gap="lg">
      {pages.length > 0 && (
        <Touchable aria-label={`View ${document.title}`} onPress={() => openDocument(document)}>
          <MediaImage
            url={pages[0].thumbnailUrl}
            label="First page"
            contentFit="contain"
            style={styles.preview}
          />
        </Touchable>
      )}
      <Row gap="lg">
        <IconTile icon={DOCUMENT_KIND_ICONS[document.kind]} />
        <Column fill>
          <AppText weight="medium">{version.fileName}</AppText>
          <AppText variant="label" colour="secondaryText">
            {facts.filter(Boolean).join(" · ")}
          </AppText>
        </Column>
      </Row>
      {errorCode ? (
        <Notice
          tone="amber"
          message={`${RENDERING_ERROR_MESSAGES[errorCode]} You can still open or share it.`}
        />
      ) : (
        hasUploadStatus(version) && (
          <Row>
            <UploadStatus version={version} />
          </Row>
        )
      )}
      {pageCount > pages.length && (
        <Notice
          message={`The first ${pages.length} pages can be viewed and pinned. Open the original file for the rest.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: Math.SQRT2, borderWidth: 1, borderColor: colours.divider },
});
