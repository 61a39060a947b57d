/** Exports the iOS and Android bundles, and checks what a native build would contain. */
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const API_URL = "https://sayline.example.com";

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|web)\/|^\/(src|packages)\/.*\b(__tests__|testing)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "RECORD_AUDIO",
  "VIBRATE",
];
const EXPECTED_IOS_USAGE_KEYS = ["NSMicrophoneUsageDescription"];

type AndroidPermission = { $: { "android:name": string; "tools:node"?: string } };

function runExpo(command: string): string {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: API_URL };
  return execSync(`expo ${command}`, {
    env,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith(".map"));
  assert(bundleName, `${directory} contains no bundle.`);
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as {
    sources: string[];
  };

  assert(
    sources.includes("/src/App.tsx"),
    `The ${platform} source map does not list /src/App.tsx.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert(readFileSync(bundlePath).includes(API_URL), `${bundleName} lacks EXPO_PUBLIC_API_URL.`);
  console.log(`${platform}: ${bundleName} has ${sources.length} modules and no development code.`);
}

function checkPermissions(): void {
  const { android, ios } = JSON.parse(runExpo("config --type introspect --json"))._internal
    .modResults;
  const androidPermissions = (android.manifest.manifest["uses-permission"] as AndroidPermission[])
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(iosUsageKeys, EXPECTED_IOS_USAGE_KEYS);
  console.log("The native projects request only the permissions in use.");
}

// The Hermes compiler is published for x64 Linux only.
const bytecodeOption =
  process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";

runExpo(`export --platform ios --platform android --source-maps --clear ${bytecodeOption}`);
checkBundle("ios");
checkBundle("android");
checkPermissions();
