import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Sends the Android back button to `onBack` instead of the navigator, while mounted and `isEnabled`. */
export function useAndroidBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
