export default function PhotoRecovery() {
  return null;
}
