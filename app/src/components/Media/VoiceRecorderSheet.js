import { MAX_VOICE_NOTE_SECONDS } from "@stringline/domain/limits";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useSettingsAction } from "../../hooks/useSettingsAction";
import { formatSeconds } from "../../utils/Date/formatSeconds";
import { describeError } from "../../utils/Errors/describeError";
import Sheet from "../Modal/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Notice from "../ui/Notice";
import { showError, showToast } from "../ui/toasts";

const TICK_MS = 250;

/** Records from the moment that it opens. Closing it saves, so a stray tap loses nothing. */
export default function VoiceRecorderSheet({ ownerRef, onClose }) {
  const { audio, clock } = useGateways();
  const workspace = useWorkspace();
  const settingsAction = useSettingsAction();
  const recorderRef = useRef(null);
  const isFinishingRef = useRef(false);
  const [startedAt, setStartedAt] = useState(null);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [startError, setStartError] = useState(null);

  async function saveRecording(uri) {
    const upload = await workspace.media.saveFile({ uri }, "audio");
    const payload = {
      ownerRef,
      audioUrl: upload.url,
      durationSeconds: elapsedSeconds,
      takenAt: startedAt.toISOString(),
    };
    await workspace.createRecord("voiceNote", payload, [{ ...upload, ownerRef }]);
    showToast("Voice note saved");
  }

  async function finishRecording(shouldSave) {
    if (isFinishingRef.current) return;
    isFinishingRef.current = true;
    try {
      const uri = startedAt && (await recorderRef.current.stop());
      if (uri && shouldSave) await saveRecording(uri);
    } catch (error) {
      showError(error);
    }
    onClose();
  }

  const handleTick = useEffectEvent(() => {
    const seconds = Math.min((clock.now() - startedAt) / 1000, MAX_VOICE_NOTE_SECONDS);
    setElapsedSeconds(seconds);
    if (elapsedSeconds === MAX_VOICE_NOTE_SECONDS) finishRecording(true);
  });

  // The microphone stops in the background, where the system may also end the app.
  const handleAppStateChange = useEffectEvent(
    (appState) => appState === "background" && finishRecording(true),
  );

  useEffect(() => {
    recorderRef.current.start().then(() => setStartedAt(clock.now()), setStartError);
  }, [clock]);

  useEffect(() => {
    if (!startedAt) return undefined;
    const timer = setInterval(() => handleTick(), TICK_MS);
    const subscription = AppState.addEventListener("change", (appState) =>
      handleAppStateChange(appState),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [startedAt]);

  return (
    <>
      <audio.Recorder ref={recorderRef} />
      <Sheet title="Voice note" onClose={() => finishRecording(true)}>
        {startError ? (
          <Notice
            tone="red"
            message={describeError(startError)}
            action={startError.code === "microphone_denied" && settingsAction}
          />
        ) : (
          <>
            <Column align="center" gap="xs">
              <IconTile icon="mic" tone="red" size={72} />
              <AppText role="timer" variant="display">
                {formatSeconds(elapsedSeconds)}
              </AppText>
              <AppText variant="label" colour="secondaryText">
                {startedAt ? "Recording. Up to 5 minutes." : "Starting the microphone"}
              </AppText>
            </Column>
            <Button
              label="Stop and save"
              icon="stop"
              disabled={!startedAt}
              onPress={() => finishRecording(true)}
            />
            <Button
              label="Discard"
              variant="dangerOutline"
              onPress={() => finishRecording(false)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
