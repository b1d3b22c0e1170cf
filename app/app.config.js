const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? "au.com.stringline.app";
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const MICROPHONE_PURPOSE =
  "Stringline uses the microphone to record voice notes on checklist items and defects.";

function declareApiUse(category, reasons) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
  throw new Error(
    `EXPO_PUBLIC_API_URL ${process.env.EXPO_PUBLIC_API_URL} must start with https://`,
  );
}

module.exports = {
  name: "Stringline",
  slug: "stringline",
  version: "1.0.0",
  scheme: "stringline",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        declareApiUse("UserDefaults", ["CA92.1"]),
        declareApiUse("FileTimestamp", ["C617.1", "0A2A.1", "3B52.1"]),
        declareApiUse("SystemBootTime", ["35F9.1"]),
        declareApiUse("DiskSpace", ["E174.1", "85F4.1"]),
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptiveIcon.png",
      monochromeImage: "./assets/adaptiveIcon.png",
      backgroundColor: "#2563EB",
    },
    // A restored backup would give two phones the same device id and queue.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: "#F4F6F9" },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Stringline uses the camera to photograph the work and defects that you inspect.",
        photosPermission:
          "Stringline adds the photos that you choose to inspections, defects and your reports' logo.",
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: MICROPHONE_PURPOSE,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Stringline records where an inspection starts and where its photos are taken, and prints this on the report.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission:
          "Stringline needs a precise location to record where an inspection took place.",
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notificationIcon.png", color: "#2563EB" }],
    "expo-font",
    "@react-native-community/datetimepicker",
    "./plugins/withAsyncStorageSize",
    ...(googleMapsKey ? [["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }]] : []),
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};
