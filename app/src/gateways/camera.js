import { PHOTO_LONGEST_EDGE_PX } from "@stringline/domain/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { AppError } from "../utils/Errors/AppError";

const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ["images"], exif: true };

/** Re-encodes, because a picker can return HEIC. Rendering first applies the EXIF orientation. */
async function encodeImage(asset, format) {
  const upright = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const size =
    upright.width >= upright.height
      ? { width: PHOTO_LONGEST_EDGE_PX }
      : { height: PHOTO_LONGEST_EDGE_PX };
  const isOversized = Math.max(upright.width, upright.height) > PHOTO_LONGEST_EDGE_PX;
  const image = isOversized
    ? await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync()
    : upright;
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  for (const imageRef of new Set([upright, image])) imageRef.release();
  return { uri, width, height, exif: asset.exif ?? null };
}

async function encodeAssets(result, format = SaveFormat.JPEG) {
  const images = [];
  for (const asset of result?.assets ?? []) images.push(await encodeImage(asset, format));
  return images;
}

/** Each function resolves with `{ uri, width, height, exif }` per image; none if the user cancels. */
export const camera = {
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted)
      throw new AppError("camera_denied", "camera permission is not granted");
    return encodeAssets(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  pickPhotos: async () =>
    encodeAssets(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
      }),
    ),

  /** PNG, which keeps a logo's transparency. */
  pickLogo: async () =>
    encodeAssets(
      await ImagePicker.launchImageLibraryAsync({ mediaTypes: ["images"] }),
      SaveFormat.PNG,
    ),

  /** The result of a capture during which Android killed the app. */
  recoverPhotos: async () => encodeAssets(await ImagePicker.getPendingResultAsync()),
};
