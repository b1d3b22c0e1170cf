import { useRef } from "react";
import { FormProvider } from "react-hook-form";
import { View } from "react-native";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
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
  const { isDirty, isSubmitting, errors } = form.formState;
  useDiscardGuard(guardsDiscard && isDirty && !isSubmitting, form.isSubmittingRef);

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
          {errors.root?.message ? (
            <View onLayout={() => scrollRef.current.scrollTo({ y: 0 })}>
              <Notice tone="red" message={errors.root.message} />
            </View>
          ) : null}
          {children}
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}
