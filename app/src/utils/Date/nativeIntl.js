/** The platform's own implementation, kept because the polyfill cannot read the device's zone. */
const NativeDateTimeFormat = Intl.DateTimeFormat;

export function getDeviceTimeZone() {
  return new NativeDateTimeFormat().resolvedOptions().timeZone;
}
