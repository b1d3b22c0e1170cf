import { createInviteSchema } from "@stringline/domain/schemas/team";
import { FormProvider } from "react-hook-form";
import { z } from "zod";
import { useGateways } from "../../context/GatewayContext";
import { useAppForm } from "../../hooks/useAppForm";
import { INVITE_FORM_ERRORS, useSendInvite } from "../../hooks/useInvites";
import EmailField from "../Form/EmailField";
import TextField from "../Form/TextField";
import Sheet from "../Modal/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import TradeFields from "./TradeFields";

const schema = createInviteSchema(z);

/** For openDialog. Resolves with the contractor's membership, which is cached and assignable. */
export default function InviteContractorSheet({ trade, onSelect, onClose }) {
  const { SheetTextInput } = useGateways();
  const sendInvite = useSendInvite();
  const form = useAppForm({
    ...INVITE_FORM_ERRORS,
    schema,
    defaultValues: { role: "contractor", email: "", name: "", company: "", trade: trade || null },
    onSubmit: async (values) => onSelect(await sendInvite(values)),
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  return (
    <Sheet title="Invite a contractor" hasUnsavedEdits={isDirty} onClose={onClose}>
      <FormProvider {...form}>
        <AppText variant="label" colour="secondaryText">
          You can assign defects straight away. They see only their own.
        </AppText>
        <EmailField autoComplete="off" Input={SheetTextInput} nextName="name" />
        <TextField
          name="name"
          label="Name"
          isOptional
          autoCapitalize="words"
          Input={SheetTextInput}
          nextName="company"
        />
        <TradeFields Input={SheetTextInput} />
        {errors.root && <Notice tone="red" message={errors.root.message} />}
        <Button label="Send invite" isLoading={isSubmitting} onPress={form.submit} />
      </FormProvider>
    </Sheet>
  );
}
