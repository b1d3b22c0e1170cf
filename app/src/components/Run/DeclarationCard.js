import TextField from "../Form/TextField";
import SignaturePad from "../Signature/SignaturePad";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

export const DECLARATION_TEXT =
  "I carried out the checks and tests in this record, and the results and readings are true and correct.";

/** The disciplines whose declaration needs a licence number, with the licence types that suit each. */
const LICENCE_TYPE_PATTERNS = { electrical: /electri/i, plumbing: /plumb|gas|drain/i };

export function requiresLicence(discipline) {
  return discipline in LICENCE_TYPE_PATTERNS;
}

export function findLicenceNumber({ licences }, discipline) {
  return (licences.find(({ type }) => LICENCE_TYPE_PATTERNS[discipline]?.test(type)) ?? licences[0])
    ?.number;
}

/** The form fields `name` and `licenceNumber`, and the signature pad. */
export default function DeclarationCard({ discipline, signaturePadRef, signatureError }) {
  return (
    <Card gap="lg">
      <AppText role="heading" variant="heading">
        Declaration
      </AppText>
      <AppText>{DECLARATION_TEXT}</AppText>
      <TextField
        name="name"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        nextName="licenceNumber"
      />
      <TextField
        name="licenceNumber"
        label="Licence number"
        isOptional={!requiresLicence(discipline)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SignaturePad ref={signaturePadRef} error={signatureError} />
    </Card>
  );
}
