import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";

/** The foot of a card: `link`, from createSubjectLink, on the left and `children` on the right. */
export default function CardActions({ link, children }) {
  const navigation = useNavigation();
  return (
    <Row wrap justify="flex-end" style={styles.actions}>
      {link && (
        <TextButton
          label={link.label}
          style={styles.link}
          onPress={() => navigation.navigate(...link.route)}
        />
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    columnGap: spacing.edge,
    rowGap: 0,
    marginTop: -spacing.xs,
    marginBottom: -spacing.lg,
  },
  link: { marginRight: "auto" },
});
