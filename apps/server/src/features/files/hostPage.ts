import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { ScormVersion } from "@companion/core/contracts/files";
import { cmiSizeLimits } from "@companion/core/scorm/sizeLimits";

const dialects = {
  "1.2": { runtime: "scorm12", Class: "Scorm12API", name: "API", set: "LMSSetValue", end: "LMSFinish", tooLong: 405 },
  "2004": {
    runtime: "scorm2004",
    Class: "Scorm2004API",
    name: "API_1484_11",
    set: "SetValue",
    end: "Terminate",
    tooLong: 351,
  },
};

/** Runs in the page. It speaks `HostMessage` and `HostCommand`, and knows no lesson, server or token. */
const BRIDGE = String.raw`
const frame = document.querySelector("iframe");
const tell = (message) =>
  window.ReactNativeWebView
    ? ReactNativeWebView.postMessage(JSON.stringify(message))
    : parent.postMessage(JSON.stringify(message), "*");

const api = (window[dialect.name] = new window[dialect.Class]({
  autocommit: true,
  autocommitSeconds: 10,
  alwaysSendTotalTime: true,
  dataCommitFormat: "flattened",
  lmsCommitUrl: "app",
  httpService: {
    updateSettings() {},
    processHttpRequest(url, values) {
      const set = Object.entries(values).filter(([, value]) => typeof value !== "object" && value !== "");
      tell({ type: "commit", cmi: Object.fromEntries(set.map(([element, value]) => [element, String(value)])) });
      return { result: "true", errorCode: 0 };
    },
  },
}));

const setValue = api[dialect.set].bind(api);
api[dialect.set] = (element, value) => {
  const limit = limits[String(element).replace(/\.\d+\./g, ".n.")];
  if (!(String(value).length > limit)) return setValue(element, value);
  api.throwSCORMError(element, dialect.tooLong, element + " holds at most " + limit + " characters");
  return "false";
};
api.on(dialect.end, () => tell({ type: "finished" }));

// One value that the runtime refuses would abort a whole load, so each is loaded alone, ids and types first.
function load(cmi) {
  const order = (element) => element.replace(/\.id$/, ".!").replace(/\.type$/, ".!!").replace(/\d+/g, (n) => n.padStart(6, "0"));
  for (const element of Object.keys(cmi).sort((a, b) => (order(a) < order(b) ? -1 : 1))) {
    try {
      api.setCMIValue(element, cmi[element]);
    } catch (error) {
      console.warn("Could not restore " + element, error);
    }
  }
  api.lastErrorCode = "0";
}

const commands = {
  launch({ href, title, cmi }) {
    load(cmi);
    frame.title = document.title = title;
    frame.contentWindow.location.replace(new URL(href, location.href));
  },
  save() {
    if (api.isInitialized()) api.commit("save");
  },
  // Most packages report only as their page unloads.
  close() {
    frame.onload = () => {
      if (api.isInitialized()) api[dialect.end]("");
      tell({ type: "closed" });
    };
    commands.save();
    frame.contentWindow.location.replace("about:blank");
  },
};
window.companionHost = (command) => commands[command.type]?.(command);
addEventListener("message", (event) => event.source === parent && parent !== window && companionHost(event.data));
tell({ type: "ready" });
`;

/** One file with everything in it, so that a phone can put a copy beside a downloaded package. */
export async function hostPage(version: ScormVersion): Promise<string> {
  const dialect = dialects[version];
  const runtime = await readFile(createRequire(import.meta.url).resolve(`scorm-again/${dialect.runtime}/min`), "utf8");
  const settings = `const dialect = ${JSON.stringify(dialect)}, limits = ${JSON.stringify(cmiSizeLimits[version])};`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Lesson</title>
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: #fff }</style>
<iframe title="Lesson" allow="autoplay; fullscreen"></iframe>
<script>${runtime}</script>
<script>{${settings}${BRIDGE}}</script>
</html>`;
}
