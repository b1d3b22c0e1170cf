export default function OfflinePreparation() {
  return null;
}
