import { formatAbn } from "@stringline/domain/abn";
import { canEditOrganisation } from "@stringline/domain/permissions";
import {
  createOrganisationSchema,
  HEX_COLOUR_PATTERN,
} from "@stringline/domain/schemas/organisation";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import FieldFrame from "../../components/Form/FieldFrame";
import FormScreen from "../../components/Form/FormScreen";
import TextField from "../../components/Form/TextField";
import BrandColourField from "../../components/Report/BrandColourField";
import BrandingPreview from "../../components/Report/BrandingPreview";
import Button from "../../components/ui/Button";
import Row from "../../components/ui/Row";
import { showToast } from "../../components/ui/toasts";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useAppForm } from "../../hooks/useAppForm";
import { useIsReadOnly, useMembership, useOrganisation } from "../../hooks/useMembership";

const schema = createOrganisationSchema(z);

function getDisabledReason(membership, isReadOnly) {
  if (!canEditOrganisation(membership))
    return "Only the owner or an admin can change the branding.";
  return isReadOnly ? "Your plan has ended, so the branding can’t change." : undefined;
}

export default function Branding({ navigation }) {
  const workspace = useWorkspace();
  const organisation = useOrganisation();
  const { camera } = useGateways();
  const disabledReason = getDisabledReason(useMembership(), useIsReadOnly());
  const [logoFile, setLogoFile] = useState(null);
  const form = useAppForm({
    schema,
    defaultValues: {
      name: organisation.name,
      colour: organisation.colour,
      footer: organisation.footer,
      logoUrl: organisation.logoUrl ?? null,
      abn: formatAbn(organisation.abn ?? ""),
    },
    async onSubmit(values) {
      const uploads =
        logoFile && logoFile.url === values.logoUrl ? [{ ...logoFile, label: "Logo" }] : [];
      await workspace.updateRecord(
        "organisation",
        organisation.id,
        form.pickEditedValues(values),
        uploads,
      );
      showToast("Branding saved");
      navigation.goBack();
    },
  });
  const values = useWatch({ control: form.control });
  const setLogoUrl = (url) => form.setValue("logoUrl", url, { shouldDirty: true });
  const [chooseLogo, isChoosingLogo] = useAction(async () => {
    const [image] = await camera.pickLogo();
    if (!image) return;
    const file = await workspace.media.saveFile({ uri: image.uri }, "logo");
    setLogoFile(file);
    setLogoUrl(file.url);
  });

  return (
    <FormScreen
      form={form}
      title="Branding"
      subtitle="On new reports and emails"
      submitLabel="Save branding"
      disabledReason={disabledReason}
    >
      <BrandingPreview
        {...values}
        colour={HEX_COLOUR_PATTERN.test(values.colour) ? values.colour : organisation.colour}
      />
      {!disabledReason && (
        <>
          <FieldFrame label="Logo">
            <Row align="stretch">
              <Button
                fill
                variant="secondary"
                icon="image-outline"
                label={values.logoUrl ? "Change" : "Choose a logo"}
                aria-label={values.logoUrl ? "Change the logo" : "Choose a logo"}
                isLoading={isChoosingLogo}
                onPress={chooseLogo}
              />
              {values.logoUrl && (
                <Button
                  fill
                  variant="dangerOutline"
                  label="Remove"
                  aria-label="Remove the logo"
                  onPress={() => setLogoUrl(null)}
                />
              )}
            </Row>
          </FieldFrame>
          <BrandColourField name="colour" />
          <TextField
            name="footer"
            label="Footer text"
            isOptional
            hint="At the foot of every page, such as your phone and email."
            multiline
          />
          <TextField name="name" label="Business name" autoCapitalize="words" nextName="abn" />
          <TextField name="abn" label="ABN" isOptional keyboardType="number-pad" />
        </>
      )}
    </FormScreen>
  );
}
