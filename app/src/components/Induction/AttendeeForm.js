import { createAttendeeSchema } from "@stringline/domain/schemas/induction";
import { useRef } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { AppError } from "../../utils/Errors/AppError";
import { hasSigned } from "../../utils/Inductions/attendees";
import FieldFrame from "../Form/FieldFrame";
import FormScreen from "../Form/FormScreen";
import TextField from "../Form/TextField";
import SignaturePad from "../Signature/SignaturePad";
import AppText from "../ui/AppText";
import AttendeeSuggestions from "./AttendeeSuggestions";

const SIGNATURE_MESSAGE = "Sign above the line.";
const schema = createAttendeeSchema(z)
  .pick({ name: true, company: true, whiteCardNumber: true })
  .extend({ hasStrokes: z.literal(true, SIGNATURE_MESSAGE) });

function SignatureField({ padRef, topics }) {
  const {
    field: { ref, onChange },
    fieldState,
  } = useController({ name: "hasStrokes" });
  return (
    <FieldFrame label="Signature" fieldRef={ref}>
      <AppText variant="label" colour="secondaryText">
        I confirm that these topics were explained to me, and I will follow the site&apos;s rules:{" "}
        {topics.join("; ")}.
      </AppText>
      <SignaturePad
        ref={padRef}
        error={fieldState.error?.message}
        onChange={() => onChange(true)}
      />
    </FieldFrame>
  );
}

/** One attendee's entry. `onSigned` receives their name once it is queued. */
export default function AttendeeForm({ induction, subtitle, onSigned }) {
  const workspace = useWorkspace();
  const { haptics } = useGateways();
  const padRef = useRef(null);

  async function saveEntry({ name, company, whiteCardNumber }) {
    if (hasSigned(induction, { name, company }))
      throw new AppError(
        "already_signed",
        `induction ${induction.id} has an attendee with this name and company`,
      );
    const signature = await padRef.current.saveSignature();
    if (!signature) throw new AppError("signature_required", "signature pad is empty");
    const attendee = {
      id: workspace.createId(),
      name,
      company,
      whiteCardNumber: whiteCardNumber || null,
      signatureUrl: signature.url,
      at: workspace.clock.now().toISOString(),
    };
    await workspace.saveEdits(
      [{ entity: "induction", recordId: induction.id, payload: { attendees: [attendee] } }],
      [{ ...signature, label: `Signature of ${name}` }],
    );
    haptics.playSuccess();
    onSigned(name);
  }

  const form = useAppForm({
    schema,
    defaultValues: { name: "", company: "", whiteCardNumber: "", hasStrokes: false },
    fieldsByErrorCode: { already_signed: "name", signature_required: "hasStrokes" },
    messagesByCode: {
      already_signed:
        "Someone with this name and company has already signed. If that wasn't you, add your middle name.",
      signature_required: SIGNATURE_MESSAGE,
    },
    onSubmit: saveEntry,
  });

  // Autofill is off, because it would offer the phone's owner to each attendee.
  return (
    <FormScreen form={form} title="Sign the induction" subtitle={subtitle} submitLabel="Sign">
      <TextField
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        nextName="company"
      />
      <AttendeeSuggestions induction={induction} />
      <TextField
        name="company"
        label="Company"
        isOptional
        autoCapitalize="words"
        autoComplete="off"
        nextName="whiteCardNumber"
      />
      <TextField
        name="whiteCardNumber"
        label="White card number"
        isOptional
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <SignatureField padRef={padRef} topics={induction.topics} />
    </FormScreen>
  );
}
