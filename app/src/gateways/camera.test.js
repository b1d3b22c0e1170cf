import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { camera } from "./camera";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

function mockCapture(size) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: "file:///encoded.jpg", ...size })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.heic" }] });
  return { image, context };
}

test("resizes a portrait photo to a height of 2048 px", async () => {
  const { context } = mockCapture({ width: 3000, height: 4000 });

  await camera.takePhoto();

  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
});

test("re-encodes a small photo as JPEG without enlarging it", async () => {
  const { image, context } = mockCapture({ width: 800, height: 600 });

  await camera.takePhoto();

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("rejects with camera_denied without permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(camera.takePhoto()).rejects.toMatchObject({ code: "camera_denied" });
});

test("recovers nothing when there is no pending result", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await camera.recoverPhotos()).toEqual([]);
});
