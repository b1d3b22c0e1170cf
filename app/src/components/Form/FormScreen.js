import { useRef } from "react";
import { FormProvider } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FormScrollContext } from "../../context/FormScrollContext";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { spacing } from "../../styles/tokens";
import Footer from "../Screen/Footer";
import Screen from "../Screen/Screen";
import ScrollBody from "../Screen/ScrollBody";
import StackHeader from "../Screen/StackHeader";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/**
 * A page that holds one form from useAppForm. `secondaryAction` is the props of a second Button.
 * It asks before discarding edits, unless `guardsDiscard` is false.
 */
export default function FormScreen({
  form,
  title,
  subtitle,
  headerActions,
  submitLabel = "Save",
  submitVariant,
  disabledReason,
  secondaryAction,
  guardsDiscard = true,
  children,
}) {
  const scrollRef = useRef(null);
  const contentOriginRef = useRef(null);
  const { isDirty, isSubmitting, errors } = form.formState;
  useDiscardGuard(guardsDiscard && isDirty && !isSubmitting, form.isSubmittingRef);

  function scrollToView(view) {
    contentOriginRef.current.measureInWindow((originX, originY) =>
      view.measureInWindow((x, y) =>
        scrollRef.current?.scrollTo({ y: y - originY - spacing.edge }),
      ),
    );
  }

  const footer = (
    <Footer hint={disabledReason}>
      {secondaryAction && (
        <Button
          fill
          variant="secondary"
          disabled={Boolean(disabledReason) || isSubmitting}
          {...secondaryAction}
        />
      )}
      <Button
        fill
        label={submitLabel}
        variant={submitVariant}
        isLoading={isSubmitting}
        disabled={Boolean(disabledReason)}
        onPress={form.submit}
      />
    </Footer>
  );
  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader title={title} subtitle={subtitle} actions={headerActions} />}
        footer={footer}
      >
        <ScrollBody ref={scrollRef} gap="edge">
          <View ref={contentOriginRef} collapsable={false} style={styles.contentOrigin} />
          {errors.root?.message ? (
            <View onLayout={() => scrollRef.current.scrollTo({ y: 0 })}>
              <Notice tone="red" message={errors.root.message} />
            </View>
          ) : null}
          <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  contentOrigin: { position: "absolute", top: 0 },
});
