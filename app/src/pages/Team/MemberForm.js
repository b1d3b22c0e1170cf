import { isContractor } from "@stringline/domain/permissions";
import { createSignUpSchema } from "@stringline/domain/schemas/account";
import { createMemberDetailsSchema } from "@stringline/domain/schemas/team";
import { z } from "zod";
import { patchUser } from "../../api/auth";
import FormScreen from "../../components/Form/FormScreen";
import TextField from "../../components/Form/TextField";
import DisciplinesField from "../../components/Team/DisciplinesField";
import TradeFields from "../../components/Team/TradeFields";
import { showToast } from "../../components/ui/toasts";
import { useSession } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useSaveMember } from "../../hooks/useMemberActions";
import { useMembership } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";

const schema = createMemberDetailsSchema(z)
  .omit({ licences: true })
  .extend({ name: createSignUpSchema(z).shape.name });

export default function MemberForm({ navigation, route }) {
  const session = useSession();
  const actor = useMembership();
  const member = useCachedRecord("membership", route.params.membershipId) ?? actor;
  const isCurrentUser = member.id === actor.id;
  const saveMember = useSaveMember(member);
  const form = useAppForm({
    schema,
    defaultValues: {
      name: member.name,
      company: member.company ?? "",
      trade: member.trade ?? null,
      disciplines: member.disciplines,
    },
    async onSubmit(values) {
      const { name, ...details } = form.pickEditedValues(values);
      if (name) await session.saveUser(await patchUser(session.createClient(), { name }));
      await saveMember(details);
      showToast("Details saved");
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title="Edit details"
      subtitle={isCurrentUser ? null : member.name}
      submitLabel="Save details"
    >
      {isCurrentUser && (
        <TextField name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
      )}
      {!isContractor(member) && <DisciplinesField />}
      <TradeFields />
    </FormScreen>
  );
}
