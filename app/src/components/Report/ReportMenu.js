import { useNavigation } from "@react-navigation/native";
import { canApproveReports, isInReview, isIssuing } from "@stringline/domain/reportRules";
import { useMembership } from "../../hooks/useMembership";
import { useReportPdf } from "../../hooks/useReportPdf";
import { openTarget } from "../../utils/Navigation/openTarget";
import OptionsButton from "../ui/OptionsButton";

function listChangeOptions(report, membership) {
  const { state } = report;
  const isChangeable = isInReview(report) && !isIssuing(report);
  return [
    isIssuing(report) && {
      value: "issue",
      label: "Try making the PDF again",
      icon: "refresh-outline",
    },
    isChangeable && { value: "revise", label: "Return to draft", icon: "arrow-undo-outline" },
    isChangeable &&
      canApproveReports(membership) && {
        value: "reject",
        label: "Reject",
        icon: "close-circle-outline",
        isDestructive: true,
      },
    state === "issued" &&
      !report.supersededByReportId && {
        value: "correct",
        label: "Issue a correction",
        icon: "duplicate-outline",
      },
    (state === "draft" || state === "rejected") && {
      value: "delete",
      label: "Delete report",
      icon: "trash-outline",
      isDestructive: true,
    },
  ].filter(Boolean);
}

/** `actions` comes from useReportActions. */
export default function ReportMenu({ report, actions }) {
  const navigation = useNavigation();
  const membership = useMembership();
  const { sharePdf } = useReportPdf();
  const entity = ["inspection", "site", "project"].find((name) => report[`${name}Id`]);
  const changeOptions =
    actions.canManage && !actions.unavailableReason ? listChangeOptions(report, membership) : [];
  const options = [
    {
      value: "open",
      label: `Open the ${entity}`,
      icon: "open-outline",
      onPress: () => openTarget(navigation, { entity, id: report[`${entity}Id`] }),
    },
    !report.pdfUrl && {
      value: "share",
      label: "Share a draft copy",
      icon: "share-outline",
      onPress: () => sharePdf(report),
    },
    ...changeOptions.map((option) => ({
      ...option,
      onPress: () => actions.runAction(option.value),
    })),
  ];
  return <OptionsButton title="Report options" label="Report options" options={options} />;
}
