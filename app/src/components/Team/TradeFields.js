import { TRADES } from "@stringline/domain/enums";
import { createTextOptions } from "../../utils/Options/createOptions";
import SelectField from "../Form/SelectField";
import TextField from "../Form/TextField";

const TRADE_OPTIONS = [{ value: null, label: "Not set" }, ...createTextOptions(TRADES)];

/** The form fields `company` and `trade`. Inside a sheet, pass the SheetTextInput gateway as `Input`. */
export default function TradeFields({ Input }) {
  return (
    <>
      <TextField name="company" label="Company" isOptional autoCapitalize="words" Input={Input} />
      <SelectField
        name="trade"
        label="Trade"
        isOptional
        options={TRADE_OPTIONS}
        allowsCustomValue
      />
    </>
  );
}
