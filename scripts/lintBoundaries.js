// What may import what. docs/architecture.md gives the reasons.
import { readdirSync } from "node:fs";

const server = "apps/server/src";
const app = "apps/mobile/src";

/** Lowest first. A feature may call those in earlier rows, and may read any feature's tables. */
const featureLayers = [
  ["audit"],
  ["access"],
  ["notifications", "files"],
  ["accounts", "certificates", "achievements"],
  ["progress"],
  ["enrollments"],
  ["courses", "paths", "quizzes", "scorm", "assignments", "sessions", "community", "realtime"],
  ["grading", "people", "reports"],
  ["publishing", "backup"],
];

const featuresFolder = new URL(`../${server}/features`, import.meta.url);
const features = readdirSync(featuresFolder).filter((name) => !name.includes("."));
const layerOf = (feature) => featureLayers.findIndex((layer) => layer.includes(feature));

const featureZones = features.flatMap((feature) =>
  features
    .filter((other) => other !== feature && layerOf(other) >= layerOf(feature))
    .map((other) => ({
      target: `${server}/features/${feature}`,
      from: `${server}/features/${other}`,
      except: ["./tables.ts"],
      message: `${feature} may not call ${other}: features depend one way.`,
    })),
);

const forbid = (root, target, ...sources) => ({
  target: `${root}/${target}`,
  from: sources.map((source) => `${root}/${source}`),
});

export const importZones = [
  ...featureZones,
  forbid(server, "platform", "features", "formats", "cli"),
  forbid(server, "formats", "features", "cli"),
  forbid(server, "features", "cli"),
  forbid(app, "screens", "services", "api"),
  forbid(app, "components", "screens", "services", "api", "store"),
  forbid(app, "hooks", "screens", "api"),
  forbid(app, "services", "screens", "components", "hooks"),
  forbid(app, "api", "screens", "components", "hooks", "services"),
  forbid(app, "store", "screens", "components", "hooks"),
  forbid(app, "device", "screens", "components", "hooks", "services", "store"),
  { target: "apps/mobile/src", from: "apps/server" },
  { target: "apps/server", from: "apps/mobile" },
];

export const nativeModules = [
  "@react-native-async-storage/*",
  "@react-native-community/netinfo",
  "expo-calendar",
  "expo-document-picker",
  "expo-file-system",
  "expo-image-picker",
  "expo-secure-store",
  "expo-sharing",
  "expo-video",
  "react-native-blob-util",
  "react-native-pdf",
  "react-native-webview",
  "react-native-zip-archive",
];

/** Node and Chromium have these, so only a phone would show the crash. */
export const hermesGaps = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator", property: "from" },
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter", "DisplayNames", "supportedValuesOf"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((gap) => ({ ...gap, message: "Hermes lacks this." }));
