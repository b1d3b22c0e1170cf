import { CONTACT_ROLE_LABELS, getDeclarationText } from "@stringline/domain/reportRules";
import { createSignatureSchema } from "@stringline/domain/schemas/report";
import { useRef, useState } from "react";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import SegmentedField from "../../components/Form/SegmentedField";
import TextField from "../../components/Form/TextField";
import ReportDeclaration from "../../components/Report/ReportDeclaration";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import SignaturePad from "../../components/Signature/SignaturePad";
import AppText from "../../components/ui/AppText";
import Column from "../../components/ui/Column";
import { showToast } from "../../components/ui/toasts";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useCurrentMinute } from "../../hooks/useCurrentMinute";
import { useMembership } from "../../hooks/useMembership";
import { useRecord } from "../../hooks/useRecords";
import { useIsOnline } from "../../hooks/useSyncStatus";
import { sendReportStep } from "../../sync/reportRequests";
import { formatDate, formatTime } from "../../utils/Date/dates";
import { createOptions } from "../../utils/Options/createOptions";
import { formatReportTitle, REPORT_ERROR_MESSAGES } from "../../utils/Reports/reportText";

const schema = createSignatureSchema(z).pick({
  name: true,
  contactRole: true,
  snapshotSha256: true,
});
const CONTACT_ROLE_OPTIONS = createOptions(CONTACT_ROLE_LABELS);

function SignatureForm({ navigation, report, isContact }) {
  const workspace = useWorkspace();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const { haptics } = useGateways();
  const padRef = useRef(null);
  const [padError, setPadError] = useState();
  const { timeZone } = report.summary;
  const form = useAppForm({
    schema,
    // The hash is taken on opening, so that content changed meanwhile is not signed unseen.
    defaultValues: {
      name: isContact ? "" : membership.name,
      contactRole: isContact ? "client" : undefined,
      snapshotSha256: report.snapshotSha256,
    },
    messagesByCode: REPORT_ERROR_MESSAGES,
    async onSubmit(values) {
      const file = await padRef.current.saveSignature();
      if (!file) return setPadError("Sign in the box first.");
      await workspace.media.uploadNow(file);
      await sendReportStep(workspace, report, "signatures", { ...values, imageUrl: file.url });
      haptics.playSuccess();
      showToast("Signed");
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={isContact ? "Client’s signature" : "Sign the report"}
      subtitle={formatReportTitle(report)}
      submitLabel="Sign"
      disabledReason={isOnline ? undefined : "You need a connection to sign."}
    >
      <ReportDeclaration text={getDeclarationText(report, isContact)} />
      {isContact && (
        <SegmentedField name="contactRole" label="Signing as" options={CONTACT_ROLE_OPTIONS} />
      )}
      <TextField
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete={isContact ? "off" : "name"}
      />
      <Column gap="sm">
        <SignaturePad ref={padRef} error={padError} />
        <AppText variant="label" colour="secondaryText">
          {`Signing on ${formatDate(now, timeZone)} at ${formatTime(now, timeZone)}`}
        </AppText>
      </Column>
    </FormScreen>
  );
}

export default function ReportSign({ navigation, route }) {
  const { reportId, isContact = false } = route.params;
  const query = useRecord("report", reportId);
  return query.record ? (
    <SignatureForm navigation={navigation} report={query.record} isContact={isContact} />
  ) : (
    <RecordPlaceholder title="Sign the report" query={query} />
  );
}
