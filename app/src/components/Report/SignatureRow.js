import { StyleSheet } from "react-native";
import { colours } from "../../styles/tokens";
import MediaImage from "../Media/MediaImage";
import ListRow from "../ui/ListRow";

export default function SignatureRow({ name, detail, imageUrl }) {
  return (
    <ListRow
      title={name}
      subtitle={detail}
      trailing={
        <MediaImage
          url={imageUrl}
          label={`Signature of ${name}`}
          contentFit="contain"
          style={styles.signature}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  signature: { width: 108, height: 40, borderRadius: 0, backgroundColor: colours.surface },
});
