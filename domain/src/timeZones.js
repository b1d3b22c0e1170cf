/** `abbreviations` maps a UTC offset in minutes to its name in that zone. */
const EASTERN = { 600: "AEST", 660: "AEDT" };
const CENTRAL = { 570: "ACST", 630: "ACDT" };

export const AUSTRALIAN_TIME_ZONES = [
  { timeZone: "Australia/Sydney", label: "Sydney and Canberra", abbreviations: EASTERN },
  { timeZone: "Australia/Melbourne", label: "Melbourne", abbreviations: EASTERN },
  { timeZone: "Australia/Brisbane", label: "Brisbane", abbreviations: EASTERN },
  { timeZone: "Australia/Adelaide", label: "Adelaide", abbreviations: CENTRAL },
  { timeZone: "Australia/Perth", label: "Perth", abbreviations: { 480: "AWST" } },
  { timeZone: "Australia/Hobart", label: "Hobart", abbreviations: EASTERN },
  { timeZone: "Australia/Darwin", label: "Darwin", abbreviations: CENTRAL },
  { timeZone: "Australia/Broken_Hill", label: "Broken Hill", abbreviations: CENTRAL },
  { timeZone: "Australia/Eucla", label: "Eucla", abbreviations: { 525: "ACWST" } },
  {
    timeZone: "Australia/Lord_Howe",
    label: "Lord Howe Island",
    abbreviations: { 630: "LHST", 660: "LHDT" },
  },
];

/** Returns "AEDT" or the like, or "UTC+13:00" for a zone outside Australia. */
export function getZoneAbbreviation(timeZone, offsetMinutes) {
  const abbreviation = AUSTRALIAN_TIME_ZONES.find((zone) => zone.timeZone === timeZone)
    ?.abbreviations[offsetMinutes];
  if (abbreviation) return abbreviation;
  if (offsetMinutes === 0) return "UTC";
  const magnitude = Math.abs(offsetMinutes);
  return `UTC${offsetMinutes < 0 ? "−" : "+"}${Math.floor(magnitude / 60)}:${String(magnitude % 60).padStart(2, "0")}`;
}
