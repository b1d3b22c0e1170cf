import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";

export default function Portal() {
  return <Screen header={<TabHeader title="My defects" />} />;
}
