export default function OfflineReadinessCard() {
  return null;
}
