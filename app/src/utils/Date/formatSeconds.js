/** 75 is "1:15". */
export function formatSeconds(totalSeconds) {
  const wholeSeconds = Math.round(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
