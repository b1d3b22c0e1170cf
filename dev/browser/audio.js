import AudioRecorder from "@stringline/app/src/gateways/AudioRecorder";

export const audio = {
  Recorder: AudioRecorder,
  async playFile(uri, onFinish) {
    const element = Object.assign(new Audio(uri), { onended: onFinish });
    await element.play();
    return () => element.pause();
  },
};
