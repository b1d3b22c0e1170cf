import { AppState } from "react-native";
import { getDeviceTimeZone } from "../utils/Date/nativeIntl";

/** A smaller step is drift or a routine time correction. */
const MIN_ADJUSTMENT_MS = 10_000;

function takeSample() {
  return {
    offsetMs: Date.now() - performance.now(),
    isForeground: AppState.currentState === "active",
  };
}

let previousSample = takeSample();
let adjustmentMs = 0;

/**
 * Returns the total by which the phone's clock has been set since launch, forward being positive.
 * The monotonic clock stops while the phone sleeps, so a forward step counts only in the foreground.
 */
function getAdjustmentMs() {
  const sample = takeSample();
  const stepMs = Math.round(sample.offsetMs - previousSample.offsetMs);
  const mayBeSleep = stepMs > 0 && !(sample.isForeground && previousSample.isForeground);
  if (Math.abs(stepMs) >= MIN_ADJUSTMENT_MS && !mayBeSleep) adjustmentMs += stepMs;
  previousSample = sample;
  return adjustmentMs;
}

AppState.addEventListener("change", getAdjustmentMs);

export const clock = { now: () => new Date(), getTimeZone: getDeviceTimeZone, getAdjustmentMs };
