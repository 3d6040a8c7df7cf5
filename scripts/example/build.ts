// Makes the example company's videos, PDFs and packages from the texts beside this file. It needs ffmpeg.
// Run it after changing one of them: npx tsx scripts/example/build.ts
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parse } from "yaml";
import { makeActivity } from "./makeActivity";
import { makeGuide } from "./makeGuide";
import { makeVideo } from "./makeVideo";

const courses = path.join(import.meta.dirname, "../../example/content/courses");

async function makeAll<Source>(list: string, make: (source: Source) => Promise<Buffer>): Promise<void> {
  const sources: Record<string, Source> = parse(readFileSync(path.join(import.meta.dirname, list), "utf8"));
  for (const [file, source] of Object.entries(sources)) {
    writeFileSync(path.join(courses, file), await make(source));
    console.log(file);
  }
}

await makeAll("guides.yaml", makeGuide);
await makeAll("activities.yaml", makeActivity);
await makeAll("videos.yaml", makeVideo);
