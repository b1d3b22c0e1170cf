import { useNavigation } from "@react-navigation/native";
import { isInReview, isIssuing, listMissingSigners } from "@stringline/domain/reportRules";
import { formatDateTime } from "../../utils/Date/dates";
import { SIGNER_ROLE_LABELS } from "../../utils/Reports/reportText";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import SignatureRow from "./SignatureRow";

export default function SignatureList({ report, requiredSigners, canCollect }) {
  const navigation = useNavigation();
  const missingSigners = listMissingSigners({ ...report, requiredSigners });
  if (report.signatures.length + missingSigners.length === 0) return null;
  const collectAction = {
    label: "Add a client",
    "aria-label": "Add a client’s signature",
    icon: "add",
    onPress: () => navigation.navigate("ReportSign", { reportId: report.id, isContact: true }),
  };
  return (
    <>
      <SectionHeader
        title="Signatures"
        action={canCollect && isInReview(report) && !isIssuing(report) ? collectAction : undefined}
      />
      <ListCard>
        {report.signatures.map(({ name, role, at, imageUrl, userId }) => (
          <SignatureRow
            key={userId ?? imageUrl}
            name={name}
            detail={`${SIGNER_ROLE_LABELS[role]} · ${formatDateTime(at, report.summary.timeZone)}`}
            imageUrl={imageUrl}
          />
        ))}
        {missingSigners.map(({ userId, name, role }) => (
          <ListRow
            key={userId}
            title={name}
            subtitle={SIGNER_ROLE_LABELS[role]}
            trailing={
              <Chip
                label={isInReview(report) ? "Waiting" : "To sign"}
                tone={isInReview(report) ? "purple" : "grey"}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
