import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height of the page that the home indicator or navigation bar covers: 0 above the tab bar. */
export function useBottomInset() {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? 0 : bottom;
}
