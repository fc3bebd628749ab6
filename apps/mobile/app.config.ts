import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const APP_ID = "app.lapwing.mobile";
const BRAND_COLOR = "#047857";
/** Android's default of 6 MB holds only about 100 hours of recording. */
const ASYNC_STORAGE_SIZE_MB = 2048;

const BACKGROUND_LOCATION_REASON =
    "Lapwing keeps recording your route, and sharing it if you ask, while your screen is off.";
const CAMERA_REASON = "Lapwing uses the camera for the photo that turns off your alarm.";
const MOTION_REASON = "Lapwing counts steps for your running cadence and for the alarm's walking task.";

const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
    name: "Lapwing",
    slug: "lapwing",
    version: "1.0.0",
    scheme: "lapwing",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    ios: {
        bundleIdentifier: APP_ID,
        config: { usesNonExemptEncryption: false },
        entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: { foregroundImage: "./assets/images/adaptive-icon.png", backgroundColor: BRAND_COLOR },
        permissions: ["android.permission.ACTIVITY_RECOGNITION", "android.permission.SCHEDULE_EXACT_ALARM"],
        blockedPermissions: [
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.RECORD_AUDIO",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "android.permission.WRITE_EXTERNAL_STORAGE",
        ],
    },
    plugins: [
        ["expo-splash-screen", { image: "./assets/images/mark.png", imageWidth: 140, backgroundColor: BRAND_COLOR }],
        [
            "expo-location",
            {
                locationWhenInUsePermission: "Lapwing uses your location to map and measure your runs and rides.",
                locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_REASON,
                locationAlwaysPermission: false,
                motionUsagePermission: MOTION_REASON,
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
            },
        ],
        ["expo-sensors", { motionPermission: MOTION_REASON }],
        ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
        ["expo-camera", { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
        [
            "expo-image-picker",
            {
                photosPermission: "Lapwing adds the photos you choose to your posts and profile.",
                cameraPermission: CAMERA_REASON,
                microphonePermission: false,
            },
        ],
        ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
        [
            "expo-notifications",
            { icon: "./assets/images/mark.png", color: BRAND_COLOR, sounds: ["./assets/sounds/alarm.wav"] },
        ],
        ["react-native-maps", { androidGoogleMapsApiKey }],
        // Stripe's iOS SDK resolves through Swift Package Manager, which needs dynamic frameworks.
        ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
        ["@stripe/stripe-react-native", {}],
    ],
};

export default withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
});
