import { browser } from "./browser";
import { camera } from "@stringline/app/src/gateways/camera";
import { commonGateways } from "@stringline/app/src/gateways/commonGateways";
import { documentPicker } from "@stringline/app/src/gateways/documentPicker";
import { TextInput } from "react-native";
import { audio } from "./audio";
import DatePicker from "./DatePicker";
import { files } from "./files";
import { localNotifications } from "./localNotifications";
import { map } from "./map";
import { sharing } from "./sharing";
import { storage } from "./storage";

// As on a phone: no focus ring inside a text box, a white switch thumb, a covered page keeps
// its layout and scroll position, and focusing a text box does not scroll its sheet's container.
document.head.insertAdjacentHTML(
  "beforeend",
  `<style>
    input, textarea { outline: none }
    div:has(+ input[role=switch]) { background-color: white !important }
    [aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }
    div:has([role=dialog]) { overflow: clip !important }
  </style>`,
);

const tokenStore = {
  readToken: async () => localStorage.getItem("sessionToken"),
  saveToken: async (token) => localStorage.setItem("sessionToken", token),
  deleteToken: async () => localStorage.removeItem("sessionToken"),
};

const network = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ["online", "offline"])
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    return () => controller.abort();
  },
};

/** Stand-ins for what a browser lacks; the rest are the phone's own gateways. */
export const browserGateways = {
  ...commonGateways,
  audio,
  browser,
  camera: { ...camera, recoverPhotos: async () => [] },
  DatePicker,
  documentPicker,
  files,
  localNotifications,
  map,
  network,
  sharing,
  SheetTextInput: TextInput,
  storage,
  tokenStore,
};
