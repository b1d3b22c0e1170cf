import { getContractorName } from "@stringline/domain/defectRules";
import { useTeam } from "./useMembership";

/** Returns the contractors as options of a sheet, those of `trade` first. */
export function useContractorOptions(trade) {
  const { contractors } = useTeam();
  const hasTrade = (contractor) =>
    Boolean(trade) && contractor.trade?.toLowerCase() === trade.toLowerCase();
  return [...contractors]
    .sort(
      (left, right) =>
        hasTrade(right) - hasTrade(left) ||
        getContractorName(left).localeCompare(getContractorName(right)),
    )
    .map((contractor) => ({
      value: contractor.id,
      label: getContractorName(contractor),
      description: [
        contractor.trade,
        contractor.company && contractor.name,
        !contractor.userId && "Invited",
      ]
        .filter(Boolean)
        .join(" · "),
    }));
}
