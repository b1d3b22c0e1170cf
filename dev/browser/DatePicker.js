import Sheet from "@stringline/app/src/components/Modal/Sheet";
import Button from "@stringline/app/src/components/ui/Button";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
const INPUT_STYLE = {
  font: "18px Roboto, sans-serif",
  padding: 12,
  border: "1px solid #8795A5",
  borderRadius: 10,
};

export default function DatePicker({ title, mode, value, onSelect, onClose }) {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type={mode}
        aria-label={`Pick a ${mode}`}
        value={text}
        style={INPUT_STYLE}
        onChange={(event) => setText(event.target.value)}
      />
      <Button
        label="Done"
        disabled={!text}
        onPress={() => onSelect(parse(text, PATTERNS[mode], value))}
      />
    </Sheet>
  );
}
