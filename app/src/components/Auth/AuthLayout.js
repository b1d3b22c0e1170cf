import { FormProvider } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../styles/tokens";
import Screen from "../Screen/Screen";
import ScrollBody from "../Screen/ScrollBody";
import AppText from "../ui/AppText";
import Column from "../ui/Column";
import HouseIllustration from "../ui/HouseIllustration";
import Notice from "../ui/Notice";

/** The frame of the pages that open before sign-in: the wordmark, then `form`'s fields. */
export default function AuthLayout({ form, tagline, children }) {
  const insets = useSafeAreaInsets();
  const formError = form.formState.errors.root?.message;
  return (
    <FormProvider {...form}>
      <Screen header={<View style={{ height: insets.top }} />}>
        <ScrollBody gap="edge">
          <Column align="center" gap="xs" style={styles.brand}>
            <HouseIllustration width={150} />
            <AppText role="heading" variant="display">
              Stringline
            </AppText>
            <AppText colour="secondaryText" align="center">
              {tagline}
            </AppText>
          </Column>
          {formError ? <Notice tone="red" message={formError} /> : null}
          {children}
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: 2 * spacing.xl, marginBottom: spacing.lg },
});
