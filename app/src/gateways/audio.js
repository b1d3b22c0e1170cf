import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import AudioRecorder from "./AudioRecorder";

export const audio = {
  Recorder: AudioRecorder,

  /** Plays the local file at `uri`, and resolves with a function that stops and releases it. */
  async playFile(uri, onFinish) {
    // iOS chooses the decoder by the extension, which stored media lacks.
    const source = new File(uri);
    const copy = new File(Paths.cache, `${source.name}.m4a`);
    await source.copy(copy, { overwrite: true });
    await setAudioModeAsync({ playsInSilentMode: true });
    const player = createAudioPlayer(copy.uri);
    player.addListener("playbackStatusUpdate", ({ didJustFinish }) => didJustFinish && onFinish());
    player.play();
    return () => {
      player.pause();
      player.remove();
    };
  },
};
