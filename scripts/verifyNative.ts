import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";

const APP_DIRECTORY = join(import.meta.dirname, "../apps/mobile");
const EXPO_CLI_PATH = createRequire(join(APP_DIRECTORY, "package.json")).resolve("expo/bin/cli");

const ANDROID_PERMISSIONS = [
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACTIVITY_RECOGNITION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
];

const IOS_USAGE_KEYS = [
    "NSCameraUsageDescription",
    // expo-dev-client adds this one, and removes it from release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationTemporaryUsageDescriptionDictionary",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
];

type ManifestElement = { $: Record<string, string> };
type ModResults = {
    android: {
        manifest: { manifest: Record<"uses-permission" | "application", ManifestElement[]> };
        gradleProperties: { key?: string }[];
    };
    ios: { infoPlist: { UIBackgroundModes: string[] } };
};

function runExpo(...commandArguments: string[]): string {
    return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
        cwd: APP_DIRECTORY,
        encoding: "utf8",
        maxBuffer: Infinity,
        env: {
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            EXPO_PUBLIC_API_URL: "https://api.invalid",
            ...process.env,
        },
    });
}

function verifyPermissions(): void {
    const config = JSON.parse(runExpo("config", "--type", "introspect", "--json")) as {
        _internal: { modResults: ModResults };
    };
    const { android, ios } = config._internal.modResults;
    const { manifest } = android.manifest;
    const permissions = manifest["uses-permission"]
        .filter(({ $ }) => $["tools:node"] !== "remove")
        .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
    assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
    assert.equal(manifest.application[0]?.$["android:allowBackup"], "false");
    assert(android.gradleProperties.some(({ key }) => key === "AsyncStorage_db_size_in_MB"));
    assert.deepEqual(
        Object.keys(ios.infoPlist)
            .filter((key) => key.includes("UsageDescription"))
            .sort(),
        IOS_USAGE_KEYS,
    );
    assert(ios.infoPlist.UIBackgroundModes.includes("location"));
    console.log(`Permissions: ${permissions.length} on Android and ${IOS_USAGE_KEYS.length} on iOS, as expected`);
}

function verifyBundles(outputDirectory: string): void {
    // The Hermes compiler has no build for Linux on Arm.
    const bytecodeFlags = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
    runExpo(
        "export",
        "--platform",
        "ios",
        "--platform",
        "android",
        "--source-maps",
        "--output-dir",
        outputDirectory,
        ...bytecodeFlags,
    );
    for (const platform of ["ios", "android"]) {
        const bundleDirectory = join(outputDirectory, "_expo/static/js", platform);
        const sources = readdirSync(bundleDirectory)
            .filter((fileName) => fileName.endsWith(".map"))
            .flatMap(
                (fileName) =>
                    (JSON.parse(readFileSync(join(bundleDirectory, fileName), "utf8")) as { sources: string[] })
                        .sources,
            );
        const projectSources = sources.filter((source) => !source.includes("node_modules"));
        assert(
            projectSources.some((source) => source.endsWith("adapters/native/location.ts")),
            `platform=${platform} lacks the location adapter`,
        );
        assert.deepEqual(
            projectSources.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source)),
            [],
        );
        assert.deepEqual(
            sources.filter((source) => source.includes("/react-native-web/")),
            [],
        );
        console.log(`${platform}: ${sources.length} modules, none from dev/`);
    }
}

verifyPermissions();
const outputDirectory = mkdtempSync(join(tmpdir(), "lapwing-native-"));
try {
    verifyBundles(outputDirectory);
} finally {
    rmSync(outputDirectory, { recursive: true, force: true });
}
