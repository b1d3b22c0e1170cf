import { getSeverityDefaults } from "@stringline/domain/defectDates";
import { PRIORITIES, TRADES } from "@stringline/domain/enums";
import { DISCIPLINE_LABELS, SEVERITY_LABELS } from "@stringline/domain/labels";
import { useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useGateways } from "../../context/GatewayContext";
import { useCachedRecord } from "../../hooks/useRecords";
import { omitDeviceZone } from "../../utils/Date/dates";
import { createOptions, createTextOptions } from "../../utils/Options/createOptions";
import DateField from "../Form/DateField";
import SegmentedField from "../Form/SegmentedField";
import SelectField from "../Form/SelectField";
import TextField from "../Form/TextField";
import PlanPinField from "../Plan/PlanPinField";
import ContractorField from "./ContractorField";
import LocationField from "./LocationField";

const SEVERITY_OPTIONS = createOptions(SEVERITY_LABELS);
const PRIORITY_OPTIONS = createTextOptions(PRIORITIES);
const TRADE_OPTIONS = createTextOptions(TRADES);
const DISCIPLINE_OPTIONS = createOptions(DISCIPLINE_LABELS);

/** The fields of the Defect form from the title down. `defect` is the saved record, when editing. */
export default function DefectFields({ defect }) {
  const { clock } = useGateways();
  const { getValues, setValue } = useFormContext();
  const site = useCachedRecord("site", useWatch({ name: "siteId" }));
  const previousSeverityRef = useRef(getValues("severity"));

  /** In a new defect, the priority and due date follow the severity until they are set by hand. */
  function handleSeverityChange(severity) {
    const getDefaults = (value) =>
      getSeverityDefaults(value, clock.now(), omitDeviceZone(site?.timeZone));
    const previousDefaults = getDefaults(previousSeverityRef.current);
    previousSeverityRef.current = severity;
    for (const [name, value] of Object.entries(getDefaults(severity)))
      if (getValues(name) === previousDefaults[name]) setValue(name, value, { shouldDirty: true });
  }

  return (
    <>
      <TextField
        name="title"
        label="Title"
        placeholder="What is wrong?"
        nextName="locationDescription"
      />
      <LocationField />
      <SegmentedField
        name="severity"
        label="Severity"
        options={SEVERITY_OPTIONS}
        onValueChange={defect ? undefined : handleSeverityChange}
      />
      <SelectField name="trade" label="Trade" options={TRADE_OPTIONS} allowsCustomValue />
      <ContractorField savedContractorId={defect?.contractorMembershipId} />
      <DateField name="dueDate" label="Due date" hint="Due at 5 pm, site time." />
      <SegmentedField name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      <TextField
        name="description"
        label="Description"
        isOptional
        multiline
        placeholder="What needs to be done?"
      />
      <TextField
        name="codeRef"
        label="Code reference"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PlanPinField projectId={site?.projectId} />
      <SelectField
        name="discipline"
        label="Discipline"
        options={DISCIPLINE_OPTIONS}
        hint="The team whose list this defect appears in."
      />
    </>
  );
}
