import { randomUUID } from "expo-crypto";
import { clock } from "./clock";
import { haptics } from "./haptics";
import { links } from "./links";
import { location } from "./location";
import { viewCapture } from "./viewCapture";

/** The gateways whose modules also work in a browser, so the dev entry needs no stand-in for them. */
export const commonGateways = {
  clock,
  createId: randomUUID,
  haptics,
  links,
  location,
  viewCapture,
};
