import { Platform } from "react-native";
import { createTextOptions } from "../../utils/Options/createOptions";
import SelectField from "../Form/SelectField";
import SwitchField from "../Form/SwitchField";
import TextField from "../Form/TextField";
import Column from "../ui/Column";
import ListCard from "../ui/ListCard";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";

const UNIT_OPTIONS = createTextOptions([
  "mm",
  "m",
  "%",
  "°C",
  "kPa",
  "L/min",
  "min",
  "Ω",
  "MΩ",
  "ms",
  "V",
  "A",
]);

/** Limits can be negative or fractional. Each platform has one keypad with both characters. */
const LIMIT_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export default function MeasurementFields() {
  return (
    <>
      <SectionHeader title="Reading" />
      <SelectField name="measurement.unit" label="Unit" options={UNIT_OPTIONS} allowsCustomValue />
      <Row gap="lg" align="flex-start">
        <Column fill>
          <TextField
            name="measurement.min"
            label="Minimum"
            placeholder="None"
            keyboardType={LIMIT_KEYBOARD_TYPE}
            nextName="measurement.max"
          />
        </Column>
        <Column fill>
          <TextField
            name="measurement.max"
            label="Maximum"
            placeholder="None"
            keyboardType={LIMIT_KEYBOARD_TYPE}
            nextName="measurement.label"
          />
        </Column>
      </Row>
      <TextField
        name="measurement.label"
        label="Short name"
        isOptional
        hint="Heads its column in a schedule of test results."
      />
      <ListCard>
        <SwitchField
          name="measurement.guidanceOnly"
          title="Limit is a guide only"
          subtitle="A reading outside it won't suggest Fail."
        />
        <SwitchField
          name="measurement.optional"
          title="Reading is optional"
          subtitle="The item can pass without one."
        />
      </ListCard>
    </>
  );
}
