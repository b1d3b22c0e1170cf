import AppText from "../ui/AppText";
import Card from "../ui/Card";

export default function ReportDeclaration({ text }) {
  return (
    <Card gap="xs">
      <AppText variant="label" weight="bold" colour="grey">
        Declaration
      </AppText>
      <AppText>{text}</AppText>
    </Card>
  );
}
