import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useImperativeHandle } from "react";
import { AppError } from "../utils/Errors/AppError";

/** AAC in mono at 64 kbit/s: 5 minutes is 2.4 MB. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

/** Draws nothing. `ref` gets `start()`, and `stop()`, which resolves with the recording's URI. */
export default function AudioRecorder({ ref }) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  useImperativeHandle(ref, () => ({
    async start() {
      if (!(await requestRecordingPermissionsAsync()).granted)
        throw new AppError("microphone_denied", "microphone permission is not granted");
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    async stop() {
      await recorder.stop();
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      return recorder.uri;
    },
  }));
  return null;
}
