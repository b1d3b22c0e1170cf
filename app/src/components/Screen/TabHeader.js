import { StyleSheet } from "react-native";
import { MAX_FITTED_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import NotificationBell from "../Notifications/NotificationBell";
import SyncChip from "../Sync/SyncChip";
import AppText from "../ui/AppText";
import Row from "../ui/Row";
import OrganisationSwitcher from "../Workspace/OrganisationSwitcher";
import HeaderSurface from "./HeaderSurface";

/** `actions` sit right of the title; `children` under it. */
export default function TabHeader({ title, actions, children }) {
  const bar = (
    <>
      <Row justify="space-between" style={styles.workspaceRow}>
        <OrganisationSwitcher />
        <Row style={styles.indicators}>
          <SyncChip />
          <NotificationBell />
        </Row>
      </Row>
      <Row style={styles.titleRow}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
    </>
  );
  return <HeaderSurface bar={bar}>{children}</HeaderSurface>;
}

const styles = StyleSheet.create({
  workspaceRow: { paddingLeft: spacing.edge, paddingRight: spacing.xs },
  indicators: { gap: 0 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE - spacing.xs,
    gap: 0,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.edge,
  },
  title: { flex: 1 },
});
