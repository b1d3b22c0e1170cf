import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DialogContext } from "../../context/DialogContext";
import { useGateways } from "../../context/GatewayContext";
import ConfirmSheet from "./ConfirmSheet";
import OptionSheet from "./OptionSheet";
import PromptSheet from "./PromptSheet";

export default function DialogProvider({ children }) {
  const { DatePicker } = useGateways();
  const [dialogs, setDialogs] = useState([]);
  const nextKeyRef = useRef(0);
  const hasDialog = dialogs.length > 0;

  const actions = useMemo(() => {
    function openDialog(Component, props) {
      const key = nextKeyRef.current++;
      return new Promise((resolve) => {
        function onSelect(answer) {
          setDialogs((current) => current.filter((dialog) => dialog.key !== key));
          resolve(answer);
        }
        setDialogs((current) => [
          ...current,
          { key, Component, props: { ...props, onSelect, onClose: () => onSelect(null) } },
        ]);
      });
    }
    return {
      openDialog,
      unsavedEditors: new Set(),
      chooseOption: (props) => openDialog(OptionSheet, props),
      confirm: (props) => openDialog(ConfirmSheet, props),
      promptText: (props) => openDialog(PromptSheet, props),
      pickDate: (props) => openDialog(DatePicker, props),
    };
  }, [DatePicker]);

  return (
    <DialogContext value={actions}>
      <BottomSheetModalProvider>
        {/* Only Pressable translates aria-modal, so the page is hidden from screen readers instead. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={hasDialog}
          importantForAccessibility={hasDialog ? "no-hide-descendants" : "auto"}
          style={styles.pages}
        >
          {children}
        </View>
        {dialogs.map(({ key, Component, props }) => (
          <Component key={key} {...props} />
        ))}
      </BottomSheetModalProvider>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
