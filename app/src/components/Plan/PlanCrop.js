import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { usePinnedPlan } from "../../hooks/usePinnedPlan";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import CropImage from "./CropImage";

/** A card with the plan around a defect's pin. For a member who holds the plan, it opens it. */
export default function PlanCrop({ defect: { planPosition } }) {
  const navigation = useNavigation();
  const { page, title, isSuperseded } = usePinnedPlan(planPosition);
  if (!page && !planPosition?.cropUrl) return null;
  const { documentId, versionId, page: pageNumber } = planPosition;
  return (
    <Card
      onPress={
        page && (() => navigation.push("PlanViewer", { documentId, versionId, page: pageNumber }))
      }
    >
      <CropImage planPosition={planPosition} page={page} />
      <Row>
        <Icon name="location" size={18} colour="red" />
        <AppText variant="label" weight="medium" style={styles.title}>
          {title}
        </AppText>
        {isSuperseded && <Chip label="Superseded" />}
        {page && <Icon name="chevron-forward" size={18} colour="inputBorder" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
