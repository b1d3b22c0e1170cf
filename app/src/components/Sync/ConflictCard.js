import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useIsReadOnly } from "../../hooks/useMembership";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import CardActions from "./CardActions";
import CopyPanel from "./CopyPanel";
import { describeConflict } from "./describeConflict";

export default function ConflictCard({ conflict }) {
  const workspace = useWorkspace();
  const { confirm } = useDialogs();
  const isReadOnly = useIsReadOnly();
  const { title, subject, explanation, copies, link } = describeConflict(
    workspace.view,
    conflict,
    workspace.user.id,
  );

  const [dismiss] = useAction(async () => {
    const replacedCopy = copies[1];
    const holdsContent =
      replacedCopy &&
      (replacedCopy.lines.length > 0 || replacedCopy.photoUrl || replacedCopy.audioUrl);
    const isConfirmed =
      !holdsContent ||
      (await confirm({
        title: "Dismiss this conflict?",
        message:
          "You won't see the copy that wasn't kept again. Take anything you need from it first.",
        confirmLabel: "Dismiss",
      }));
    if (isConfirmed) await workspace.deleteRecord("conflict", conflict.id);
  });

  return (
    <Card tone="amber">
      <Column>
        <AppText weight="medium">{title}</AppText>
        {subject ? (
          <AppText variant="label" colour="secondaryText">
            {subject}
          </AppText>
        ) : null}
      </Column>
      {copies.length > 0 && (
        <Row align="stretch">
          {copies.map((copy) => (
            <CopyPanel key={copy.caption} {...copy} style={styles.copy} />
          ))}
        </Row>
      )}
      {explanation && <AppText variant="label">{explanation}</AppText>}
      {(link || !isReadOnly) && (
        <CardActions link={link}>
          {!isReadOnly && <TextButton label="Dismiss" onPress={() => dismiss()} />}
        </CardActions>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  copy: { flex: 1 },
});
