import { ActivityIndicator } from "react-native";
import { useDataExport } from "../../hooks/useDataExport";
import { colours } from "../../styles/tokens";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";

/** `source` is the argument of useDataExport. */
export default function ExportRow({ title, subtitle, source }) {
  const [exportData, isExporting] = useDataExport(source);
  return (
    <ListRow
      icon="archive-outline"
      title={title}
      subtitle={isExporting ? "Downloading. Keep the app open." : subtitle}
      aria-busy={isExporting}
      disabled={isExporting}
      trailing={
        isExporting ? (
          <ActivityIndicator color={colours.primary} />
        ) : (
          <Icon name="download-outline" colour="primary" />
        )
      }
      onPress={() => exportData()}
    />
  );
}
