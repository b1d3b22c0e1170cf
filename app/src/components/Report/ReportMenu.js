import { useNavigation } from "@react-navigation/native";
import { canApproveReports, isInReview, isIssuing } from "@stringline/domain/reportRules";
import { useMembership } from "../../hooks/useMembership";
import { useReportPdf } from "../../hooks/useReportPdf";
import { openTarget } from "../../utils/Navigation/openTarget";
import { useDialogs } from "../Modal/DialogProvider";
import IconButton from "../ui/IconButton";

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
  const { chooseOption } = useDialogs();
  const { sharePdf } = useReportPdf();

  async function handlePress() {
    const entity = ["inspection", "site", "project"].find((name) => report[`${name}Id`]);
    const choice = await chooseOption({
      title: "Report options",
      options: [
        {
          value: "open",
          label: `Open the ${entity}`,
          icon: "open-outline",
          onPress: () => openTarget(navigation, { entity, id: report[`${entity}Id`] }),
        },
        ...(report.pdfUrl
          ? []
          : [
              {
                value: "share",
                label: "Share a draft copy",
                icon: "share-outline",
                onPress: () => sharePdf(report),
              },
            ]),
        ...(actions.canManage && !actions.unavailableReason
          ? listChangeOptions(report, membership)
          : []),
      ],
    });
    if (choice?.onPress) choice.onPress();
    else if (choice) actions.runAction(choice.value);
  }

  return <IconButton icon="ellipsis-horizontal" label="Report options" onPress={handlePress} />;
}
