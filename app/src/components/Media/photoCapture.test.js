import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import Toast from "react-native-toast-message";
import { createMemoryFiles } from "../../../test/memoryGateways";
import { renderPage } from "../../../test/renderPage";
import Button from "../ui/Button";
import PhotoRecovery from "./PhotoRecovery";
import PhotoStrip from "./PhotoStrip";

const OWNER_REF = "item:00000000-0000-4000-8000-00000000000a:item-14";
const IMAGE = { uri: "file:///cache/photo.jpg", width: 2048, height: 1536, exif: null };
const location = {
  findRecentReading: async () => ({ lat: -33.6421, lng: 150.8964, accuracyM: 6 }),
};

/** "Relaunch" drops the strip with its pending capture and mounts what a launch does. */
function CapturePage() {
  const [isRelaunched, setIsRelaunched] = useState(false);
  if (isRelaunched) return <PhotoRecovery />;
  return (
    <>
      <PhotoStrip ownerRef={OWNER_REF} photos={[]} isEditable />
      <Button label="Relaunch" onPress={() => setIsRelaunched(true)} />
    </>
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole("button", { name }));
const listPayloads = (workspace) => workspace.opQueue.list().map((op) => op.payload);

test("queues a photo with its coordinates and its file", async () => {
  const { workspace } = await renderPage(CapturePage, {
    gateways: { location, camera: { takePhoto: async () => [IMAGE] } },
  });

  await pressButton("Take a photo");

  await waitFor(() => expect(workspace.uploadQueue.list()).toHaveLength(1));
  expect(listPayloads(workspace)).toMatchObject([
    {
      ownerRef: OWNER_REF,
      originalUrl: workspace.uploadQueue.list()[0].url,
      lat: -33.6421,
      lng: 150.8964,
    },
  ]);
});

test("failure case 4: a photo taken while the app was killed attaches to its item", async () => {
  const camera = { takePhoto: () => new Promise(() => {}), recoverPhotos: async () => [IMAGE] };
  const { workspace } = await renderPage(CapturePage, { gateways: { location, camera } });
  await pressButton("Take a photo");

  await pressButton("Relaunch");

  await waitFor(() => expect(listPayloads(workspace)).toMatchObject([{ ownerRef: OWNER_REF }]));
});

test("failure case 11: a full disk shows a message and queues no photo", async () => {
  const showToast = jest.spyOn(Toast, "show");
  const files = { ...createMemoryFiles(), importFile: () => Promise.reject(new Error("ENOSPC")) };
  const { workspace } = await renderPage(CapturePage, {
    gateways: { location, files, camera: { takePhoto: async () => [IMAGE] } },
  });

  await pressButton("Take a photo");

  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith(
      expect.objectContaining({ text1: expect.stringContaining("Free up some space") }),
    ),
  );
  expect(workspace.countUnsentWork()).toBe(0);
});
