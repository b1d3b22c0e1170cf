import { MAX_NOTE_LENGTH } from "@stringline/domain/limits";
import { StyleSheet } from "react-native";
import { useDraftText } from "../../../hooks/useDraftText";
import { useRunActions } from "../../../hooks/useRunValue";
import TextBox from "../../Form/TextBox";

export default function NoteInput({ ref, entry, note }) {
  const { saveResults } = useRunActions();
  const inputProps = useDraftText(note, (text) => saveResults([entry], { note: text }));
  return (
    <TextBox
      ref={ref}
      aria-label="Note text"
      placeholder="What did you find, and where?"
      multiline
      autoFocus
      maxLength={MAX_NOTE_LENGTH}
      inputStyle={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72, maxHeight: 160 },
});
