// Exports the web app, unless nothing that it is made from has changed, and compresses it for serving.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { run } from "./run.js";

const OUTPUT = "dist/web";
const STAMP = "dist/web.sha256";

function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !/^(\.|node_modules$|dist$|ios$|android$)|\.test\.|\.tsbuildinfo$/.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(path.join(folder, entry.name)) : path.join(folder, entry.name)));
}

const hash = createHash("sha256");
for (const file of ["package-lock.json", ...filesIn("apps/mobile"), ...filesIn("packages/core/src")]) {
  hash.update(file).update(readFileSync(file));
}
const sources = hash.digest("hex");

if (!existsSync(STAMP) || !existsSync(OUTPUT) || readFileSync(STAMP, "utf8") !== sources) {
  run("npm run build:web --workspace apps/mobile");
  for (const file of filesIn(OUTPUT).filter((name) => /\.(m?js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  writeFileSync(STAMP, sources);
}
