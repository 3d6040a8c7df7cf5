#!/usr/bin/env node
// CommonJS, because loading an ES module starts Node's pool of threads, after which its size is fixed.
const { existsSync } = require("node:fs");
const { availableParallelism } = require("node:os");

// A staff list's passwords are hashed in that pool, which otherwise has four threads on any machine.
if (process.argv[2] === "people") process.env.UV_THREADPOOL_SIZE ??= String(Math.max(4, availableParallelism()));

if (existsSync(`${module.path}/../dist/server/main.js`)) {
  void import("../dist/server/main.js");
} else {
  console.error("Learning Companion is not built yet. Run: npm run build");
  process.exitCode = 1;
}
