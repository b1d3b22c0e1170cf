import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Sends the Android back button to `onBack` instead of the navigator, while mounted. */
export function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, []);
}
