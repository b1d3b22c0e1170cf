import { StyleSheet } from "react-native";
import { colours } from "../../styles/tokens";
import { formatDate, formatTime } from "../../utils/Date/dates";
import MediaImage from "../Media/MediaImage";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";

export default function AttendeeCard({ attendee, timeZone, onPress }) {
  const { name, company, whiteCardNumber, signatureUrl, at } = attendee;
  return (
    <Card gap="xs" onPress={onPress}>
      <Row>
        <Column fill>
          <AppText weight="medium">{name}</AppText>
          {company ? (
            <AppText variant="label" colour="secondaryText">
              {company}
            </AppText>
          ) : null}
        </Column>
        <MediaImage
          url={signatureUrl}
          label={`Signature of ${name}`}
          contentFit="contain"
          style={styles.signature}
        />
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <AppText
          variant="caption"
          weight="medium"
          colour={whiteCardNumber ? "secondaryText" : "amber"}
        >
          {whiteCardNumber ? `White card ${whiteCardNumber}` : "No white card given"}
        </AppText>
        <AppText variant="caption" colour="secondaryText">
          {formatDate(at, timeZone)}, {formatTime(at, timeZone)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: { width: 114, height: 38, backgroundColor: colours.surface },
});
