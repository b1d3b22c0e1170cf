import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";

export default function Reports() {
  return <Screen header={<TabHeader title="Reports" />} />;
}
