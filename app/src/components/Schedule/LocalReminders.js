export default function LocalReminders() {
  return null;
}
