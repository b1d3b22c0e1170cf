import { usePreference } from "./usePreference";

const NO_VALUES = {};

/** The last value of each set-up field marked `remembered`, such as an instrument's serial number. */
export function useRememberedSetup() {
  const [valuesByFieldId, saveValues, isLoaded] = usePreference("run.setupValues", NO_VALUES);
  const pickRemembered = (fields, values) =>
    Object.fromEntries(
      (fields ?? [])
        .filter(({ id, remembered }) => remembered && values[id])
        .map(({ id }) => [id, values[id]]),
    );
  return {
    isLoaded,
    recallValues: (fields) => pickRemembered(fields, valuesByFieldId),
    rememberValues: (fields, values) =>
      saveValues({ ...valuesByFieldId, ...pickRemembered(fields, values) }),
  };
}
