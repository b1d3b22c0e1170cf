import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useConfirmedDiscard } from "../../hooks/useDiscardGuard";
import { colours, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

/** The default spring takes most of a second to settle, and the page takes no taps until it has. */
const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

function Backdrop(props) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

function InertBackdrop(props) {
  return <Backdrop {...props} pressBehavior="none" />;
}

/**
 * A bottom sheet that is open while mounted. `onClose` asks the parent to unmount it. Its content is
 * rendered at the app's root, so it cannot use a screen's own context, such as useRoute or a form.
 * With `hasUnsavedEdits`, Close and Android back ask first, and a drag or a tap on the backdrop does
 * not close it. `hasOwnGestures` leaves drags on the content to the content.
 */
export default function Sheet({
  title,
  hasUnsavedEdits = false,
  hasOwnGestures = false,
  onClose,
  children,
}) {
  const sheetRef = useRef(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    // A toast would cover the sheet's buttons.
    Toast.hide();
    sheet.present();
    return () => {
      isMountedRef.current = false;
      sheet.dismiss();
    };
  }, []);

  const confirmDiscard = useConfirmedDiscard(hasUnsavedEdits);
  const handleClose = () => confirmDiscard(onClose);
  useAndroidBack(handleClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      accessible={false}
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={!hasOwnGestures}
      enablePanDownToClose={!hasUnsavedEdits}
      backdropComponent={hasUnsavedEdits ? InertBackdrop : Backdrop}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.edge }}
      >
        <Row style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" colour="secondaryText" onPress={handleClose} />
        </Row>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  handle: { width: 40, backgroundColor: colours.buttonBorder },
  content: { gap: spacing.md, paddingHorizontal: spacing.edge },
  header: { marginRight: -spacing.lg, marginTop: -spacing.xs, marginBottom: -spacing.xs },
  title: { flex: 1 },
});
