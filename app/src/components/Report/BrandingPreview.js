import { formatAbn } from "@stringline/domain/abn";
import { darkenForText } from "@stringline/domain/colour";
import { StyleSheet, View } from "react-native";
import { colours, radii, shadows, spacing, tones } from "../../styles/tokens";
import MediaImage from "../Media/MediaImage";
import AppText from "../ui/AppText";
import Row from "../ui/Row";

const TILE_TONES = ["green", "red", "amber", "grey"];

/** A picture of a page, so its text keeps its size. */
function PageText({ style, ...props }) {
  return (
    <AppText
      variant="caption"
      allowFontScaling={false}
      style={[styles.smallText, style]}
      {...props}
    />
  );
}

/** The top and the foot of a report's first page, as the server would print them. */
export default function BrandingPreview({ name, logoUrl, colour, footer, abn }) {
  const abnDigits = abn.replace(/\s/g, "");
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of a report in this branding"
      style={styles.page}
    >
      <View style={[styles.band, { backgroundColor: colour }]} />
      <View style={styles.body}>
        <Row>
          {logoUrl && (
            <MediaImage url={logoUrl} label="Logo" contentFit="contain" style={styles.logo} />
          )}
          <PageText weight="bold" numberOfLines={2} style={styles.name}>
            {name}
          </PageText>
          <PageText weight="bold">Report R-0001</PageText>
        </Row>
        <AppText variant="heading" allowFontScaling={false}>
          Frame inspection report
        </AppText>
        <View style={[styles.heading, { borderBottomColor: colour }]}>
          <AppText
            variant="caption"
            weight="bold"
            allowFontScaling={false}
            style={{ color: darkenForText(colour) }}
          >
            Outcome
          </AppText>
        </View>
        <Row gap="xs">
          {TILE_TONES.map((tone) => (
            <View key={tone} style={[styles.tile, { backgroundColor: tones[tone].tint }]} />
          ))}
        </Row>
        <Row align="flex-start" style={styles.footer}>
          <PageText colour="secondaryText" style={styles.footerText}>
            {[footer.trim() || name, abnDigits && `ABN ${formatAbn(abnDigits)}`]
              .filter(Boolean)
              .join(" · ")}
          </PageText>
          <PageText colour="secondaryText">Page 1 of 4</PageText>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.buttonBorder,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  band: { height: 7 },
  body: { gap: spacing.sm, padding: spacing.card },
  logo: { width: 40, height: 32, borderRadius: 0, backgroundColor: colours.surface },
  smallText: { fontSize: 10, lineHeight: 13 },
  name: { flex: 1, fontSize: 13, lineHeight: 16 },
  heading: { paddingBottom: 2, borderBottomWidth: 1.5 },
  tile: { flex: 1, height: 22, borderRadius: spacing.xs },
  footer: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colours.divider },
  footerText: { flex: 1 },
});
