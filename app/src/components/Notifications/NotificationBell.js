import { useNavigation } from "@react-navigation/native";
import IconButton from "../ui/IconButton";

export default function NotificationBell() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      colour="text"
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
