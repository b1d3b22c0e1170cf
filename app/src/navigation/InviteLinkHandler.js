import { useNavigation } from "@react-navigation/native";
import { parseInviteLink } from "@stringline/domain/invites";
import { useEffect } from "react";
import { useGateways } from "../context/GatewayContext";

/** Opens an invite link, whether or not anyone is signed in. It must mount after the navigator. */
export default function InviteLinkHandler() {
  const navigation = useNavigation();
  const { links } = useGateways();
  useEffect(
    () => links.subscribe(parseInviteLink, (link) => navigation.navigate("AcceptInvite", link)),
    [links, navigation],
  );
  return null;
}
