import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { usePhotos } from "../../hooks/usePhotos";
import { showError, showToast } from "../ui/toasts";

/** At launch, keeps a photo that was taken while the system had killed the app. */
export default function PhotoRecovery() {
  const navigation = useNavigation();
  const { recoverCapture } = usePhotos();

  const recoverPhoto = useEffectEvent(async () => {
    const recovered = await recoverCapture();
    if (!recovered) return;
    if (recovered.ownerRef) showToast("Your last photo was saved");
    else navigation.navigate("DefectForm", { draftPhotos: recovered.drafts });
  });

  useEffect(() => {
    recoverPhoto().catch(showError);
  }, []);
  return null;
}
