import { useNavigation } from "@react-navigation/native";
import { formatDate } from "../../utils/Date/dates";
import Notice from "../ui/Notice";

/** What has happened to a report that its steps alone do not say. */
export default function ReportNotices({ report }) {
  const navigation = useNavigation();
  const {
    state,
    rejection,
    issuedAt,
    issueFailedAt,
    supersededByReportId,
    supersededReportId,
    summary,
  } = report;
  const createLink = (label, reportId) => ({
    label,
    onPress: () => navigation.push("ReportDetail", { reportId }),
  });
  return (
    <>
      {supersededByReportId && (
        <Notice
          tone="amber"
          title="Superseded"
          message="A correction replaces this report."
          action={createLink("Open the correction", supersededByReportId)}
        />
      )}
      {issuedAt && !supersededByReportId && (
        <Notice
          tone="green"
          title={`Issued ${formatDate(issuedAt, summary.timeZone)}`}
          message="It can no longer change. Its QR code lets anyone check that a copy is genuine."
        />
      )}
      {rejection && (
        <Notice
          tone={state === "rejected" ? "red" : "amber"}
          title={`Rejected by ${rejection.name}`}
          message={rejection.comment}
        />
      )}
      {issueFailedAt && (
        <Notice
          tone="red"
          title="The PDF could not be made"
          message="Nothing was lost. Tap Issue to try again."
        />
      )}
      {supersededReportId && (
        <Notice
          message="This report corrects an earlier one."
          action={createLink("Open the original", supersededReportId)}
        />
      )}
    </>
  );
}
