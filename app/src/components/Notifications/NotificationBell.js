import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useRecords } from "../../hooks/useRecords";
import { colours, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

const MAX_SHOWN_COUNT = 99;

function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useRecords("notification").records.filter(({ read }) => !read).length;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
      colour="text"
      onPress={() => navigation.navigate("Inbox")}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="caption"
            weight="bold"
            colour="inverseText"
            allowFontScaling={false}
            style={styles.count}
          >
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

export default memo(NotificationBell);

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 6,
    right: spacing.xs,
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colours.surface,
    borderRadius: radii.round,
    backgroundColor: colours.fail,
  },
  count: { fontSize: 11 },
});
