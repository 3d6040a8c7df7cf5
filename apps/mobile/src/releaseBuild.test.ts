import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { dependencies } from "../package.json";

// What `expo prebuild` would write into the native projects.
const { android, ios } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, APP_VARIANT: "", EXPO_OFFLINE: "1" },
    encoding: "utf8",
  }),
)._internal.modResults;
const { manifest } = android.manifest;

function permissionsOfLibrary(name: string) {
  const file = `../../node_modules/${name}/android/src/main/AndroidManifest.xml`;
  return existsSync(file) ? (readFileSync(file, "utf8").match(/android\.permission\.\w+/g) ?? []) : [];
}

test("Android asks for the network and the gallery alone, whatever the libraries would add", () => {
  const asked = new Set<string>(Object.keys(dependencies).flatMap(permissionsOfLibrary));
  expect(asked).toContain("android.permission.CAMERA");
  for (const { $: entry } of manifest["uses-permission"]) {
    asked[entry["tools:node"] === "remove" ? "delete" : "add"](entry["android:name"]);
  }
  expect([...asked].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "WAKE_LOCK",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android has no backup and no cleartext, opens our links, and sends Back to the navigator", () => {
  const [application] = manifest.application;
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:usesCleartextTraffic": "false",
    "android:enableOnBackInvokedCallback": "false",
  });
  const links = application.activity[0]["intent-filter"].flatMap(({ data = [] }) => data);
  expect(links).toEqual([{ $: { "android:scheme": "learningcompanion" } }]);
});

test("Android's caret and selection take the app's blue", () => {
  const theme = android.styles.resources.style.find(({ $ }) => $.name === "AppTheme");
  expect(theme.item).toContainEqual({ $: { name: "colorAccent" }, _: "@color/colorPrimary" });
  expect(android.colors.resources.color).toContainEqual({ $: { name: "colorPrimary" }, _: "#2f69ff" });
});

test("iOS explains the photos and the calendar, has no cleartext, and opens our links", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCalendarsUsageDescription",
    "NSCalendarsWriteOnlyAccessUsageDescription",
    // The development launcher's, which it strips when Xcode builds a release.
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(Object.values(ios.infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("learningcompanion");
});
