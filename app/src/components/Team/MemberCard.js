import { useNavigation } from "@react-navigation/native";
import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import { formatMemberLine } from "./memberText";
import RoleChip from "./RoleChip";

export default function MemberCard({ member, isCurrentUser }) {
  const navigation = useNavigation();
  const handlePress = () =>
    isCurrentUser
      ? navigation.navigate("Profile")
      : navigation.navigate("MemberDetail", { membershipId: member.id });
  return (
    <Card onPress={handlePress}>
      <Row gap="lg" align="flex-start">
        <Avatar name={member.name} size={44} />
        <Column fill>
          <Row align="flex-start">
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {isCurrentUser ? `${member.name} (you)` : member.name}
            </AppText>
            {member.userId ? (
              <RoleChip role={member.role} />
            ) : (
              <Chip label="Invited" tone="amber" />
            )}
          </Row>
          <AppText variant="label" colour="secondaryText" numberOfLines={1}>
            {formatMemberLine(member)}
          </AppText>
          {member.disciplines.length > 0 && (
            <Row wrap gap={null} style={styles.disciplines}>
              {member.disciplines.map((discipline) => (
                <Row key={discipline} gap="xs">
                  <Icon name={DISCIPLINE_ICONS[discipline]} size={15} colour="secondaryText" />
                  <AppText variant="label" colour="secondaryText">
                    {DISCIPLINE_LABELS[discipline]}
                  </AppText>
                </Row>
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  disciplines: { marginTop: spacing.xs, columnGap: spacing.lg, rowGap: 2 },
});
