import { HOUR_MS } from "@stringline/domain/limits";
import { AppState } from "react-native";
import { clock } from "./clock";

jest.useFakeTimers();

/** Returns the adjustment reported when the system time steps by `stepMs` between the two app states. */
function measureAdjustment(stepMs, [stateBefore, stateAfter]) {
  AppState.currentState = stateBefore;
  const initialMs = clock.getAdjustmentMs();
  jest.advanceTimersByTime(HOUR_MS);
  jest.setSystemTime(Date.now() + stepMs);
  AppState.currentState = stateAfter;
  return clock.getAdjustmentMs() - initialMs;
}

test.each([
  [HOUR_MS, ["active", "active"]],
  [-HOUR_MS, ["active", "active"]],
  [-HOUR_MS, ["background", "active"]],
])("reports a step of %d ms between states %j", (stepMs, appStates) => {
  expect(measureAdjustment(stepMs, appStates)).toBe(stepMs);
});

test.each([
  [HOUR_MS, ["background", "active"]],
  [HOUR_MS, ["active", "background"]],
  [2000, ["active", "active"]],
])("takes a step of %d ms between states %j for sleep or drift", (stepMs, appStates) => {
  expect(measureAdjustment(stepMs, appStates)).toBe(0);
});
