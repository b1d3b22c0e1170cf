export default function NotificationEffects() {
  return null;
}
