import { useMediaUri } from "../../hooks/useMediaUri";
import { useReportPdf } from "../../hooks/useReportPdf";
import Footer from "../Screen/Footer";
import Button from "../ui/Button";

/** A larger PDF is downloaded only on request, since the phone may be on mobile data. */
const MAX_PREFETCHED_PHOTO_COUNT = 100;

export default function IssuedFooter({ report }) {
  const { sharePdf, isSharing } = useReportPdf();
  const { uri } = useMediaUri(
    report.summary.photoCount <= MAX_PREFETCHED_PHOTO_COUNT ? report.pdfUrl : null,
  );
  return (
    <Footer
      hint={
        uri ? "Saved on this phone, so it opens offline." : "Once opened, it stays on this phone."
      }
    >
      <Button
        fill
        icon="share-outline"
        label="Share the PDF"
        isLoading={isSharing}
        onPress={() => sharePdf(report)}
      />
    </Footer>
  );
}
