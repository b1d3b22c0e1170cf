import { StyleSheet, View } from "react-native";
import { useOrganisation } from "../../hooks/useMembership";
import { colours, radii, spacing } from "../../styles/tokens";
import MediaImage from "../Media/MediaImage";

const LINE_WIDTHS = ["82%", "64%", "90%", "76%", "86%", "58%"];

/** A decorative page in the organisation's branding. */
export default function PageThumbnail() {
  const { colour, logoUrl } = useOrganisation();
  return (
    <View aria-hidden style={styles.page}>
      <View style={[styles.band, { backgroundColor: colour }]} />
      <View style={styles.body}>
        {logoUrl ? (
          <MediaImage url={logoUrl} label="" contentFit="contain" style={styles.logo} />
        ) : (
          <View style={[styles.logo, { backgroundColor: colour }]} />
        )}
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: 76,
    height: 106,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.buttonBorder,
    borderRadius: spacing.xs,
    backgroundColor: colours.surface,
  },
  band: { height: 5 },
  body: { gap: 5, padding: 7 },
  logo: { width: 15, height: 15, borderRadius: 3, backgroundColor: colours.surface },
  line: { height: 4, borderRadius: radii.round, backgroundColor: colours.divider },
});
