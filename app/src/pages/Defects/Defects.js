import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";

export default function Defects() {
  return <Screen header={<TabHeader title="Defects" />} />;
}
