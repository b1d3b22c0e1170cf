import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import RoleChip from "./RoleChip";

/** A member's name, email and role. `children` are further chips. Without `onPress`, the email has its own row. */
export default function MemberSummary({ member, onPress, children, ...props }) {
  return (
    <Card onPress={onPress} {...props}>
      <Row gap="lg">
        <Avatar name={member.name} size={56} />
        <Column fill gap="xs">
          <Column>
            <AppText variant="title">{member.name}</AppText>
            {onPress && (
              <AppText variant="label" colour="secondaryText" numberOfLines={1}>
                {member.email}
              </AppText>
            )}
          </Column>
          <Row wrap gap="xs">
            <RoleChip role={member.role} />
            {children}
          </Row>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} colour="inputBorder" />}
      </Row>
      {!onPress && (
        <AppText colour="secondaryText" selectable>
          {member.email}
        </AppText>
      )}
    </Card>
  );
}
