import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { audio } from "./audio";
import { browser } from "./browser";
import { camera } from "./camera";
import { commonGateways } from "./commonGateways";
import DatePicker from "./DatePicker";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { localNotifications } from "./localNotifications";
import { map } from "./map";
import { network } from "./network";
import { sharing } from "./sharing";
import { storage } from "./storage";
import { tokenStore } from "./tokenStore";

/** `push` and `billing` are absent until their implementations are chosen: see docs/release.md. */
export const deviceGateways = {
  ...commonGateways,
  audio,
  browser,
  camera,
  DatePicker,
  documentPicker,
  files,
  localNotifications,
  map,
  network,
  sharing,
  SheetTextInput: BottomSheetTextInput,
  storage,
  tokenStore,
};
