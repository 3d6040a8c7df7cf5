import { readdir, realpath } from "node:fs/promises";
import { join } from "node:path";
import type { AlreadyPublished, Publication, PublishedCourse } from "@companion/core/contracts/publishing";
import { UsageError } from "../../platform/errors";
import { ContentFiles, type FoundFile, type LocalFile } from "./ContentFiles";
import type { Field } from "./Field";
import { type Findings, inFileOrder } from "../findings";
import { readCourse } from "./readCourse";
import type { FolderReading } from "./folderReading";
import { openYaml } from "./readYaml";
import { type KeyedList, readList, readSession } from "./readLists";
import { referenceFaults } from "./references";
import { key as courseKey, pathFields, templateFields } from "./schemas";

const YAML = /\.ya?ml$/i;
const LISTS = ["paths", "sessions", "certificates"];

export interface ReadOptions {
  published: AlreadyPublished;
  skipUnsupported?: boolean;
  encoding?: string;
  onReading?: (file: FoundFile) => void;
}

export interface ContentFolder extends Findings {
  /** Whole only when there are no faults. */
  publication: Publication;
  files: LocalFile[];
}

export async function readContentFolder(folder: string, options: ReadOptions): Promise<ContentFolder> {
  const root = await realpath(folder).catch(() => null);
  if (!root) throw new UsageError(`${folder}: There is no such folder.`);
  const findings: Findings = { faults: [], notes: [] };
  const files = new ContentFiles(root, options.onReading ?? (() => undefined));
  const { published, skipUnsupported = false, encoding } = options;
  const reading = { files, findings, published, skipUnsupported, encoding };

  const names = await namesIn(root);
  const courses = await readCourses(reading, root);
  const paths = await readList(reading, yamlNamed("paths", names), (entry) => entry.parse(pathFields));
  const sessions = await readList(reading, yamlNamed("sessions", names), readSession);
  const templates = await readList(reading, yamlNamed("certificates", names), (entry) => entry.parse(templateFields));
  const publication = {
    courses: courses.sound,
    paths: paths.sound,
    sessions: sessions.sound,
    certificates: templates.sound,
  };

  // An entry with a fault of its own still exists, so that naming it is no second fault.
  const known = {
    ...published,
    courses: [...published.courses, ...courses.keys.map((key) => ({ key, lessonTypes: {} }))],
    certificates: [...published.certificates, ...templates.fields.keys()],
  };
  for (const { list, key, field, reason } of referenceFaults(publication, known)) {
    ({ courses, paths, sessions })[list].fields
      .get(key)
      ?.at(...field)
      .fault(reason);
  }

  const listFiles = LISTS.map((list) => yamlNamed(list, names));
  for (const file of names.filter((name) => YAML.test(name) && !listFiles.includes(name))) {
    findings.notes.push({ file, line: null, reason: `Not read: the lists are ${LISTS.join(".yaml, ")}.yaml.` });
  }
  if (findings.faults.length === 0 && Object.values(publication).every((list) => list.length === 0)) {
    const reason = "There is nothing to publish. A content folder holds courses/<key>/course.yaml.";
    findings.faults.push({ file: folder, line: null, reason });
  }
  return {
    publication,
    files: [...files.byHash.values()],
    faults: inFileOrder(findings.faults),
    notes: inFileOrder(findings.notes),
  };
}

async function readCourses(
  reading: FolderReading,
  root: string,
): Promise<KeyedList<PublishedCourse> & { keys: string[] }> {
  const courses = { sound: [] as PublishedCourse[], fields: new Map<string, Field>(), keys: [] as string[] };
  for (const name of await namesIn(join(root, "courses"))) {
    const folder = `courses/${name}`;
    const fault = (reason: string): unknown => reading.findings.faults.push({ file: folder, line: null, reason });
    const inside = await readdir(join(root, folder)).catch(() => null);
    if (!inside) {
      if (YAML.test(name)) fault("Each course needs a folder of its own: courses/<key>/course.yaml.");
      continue;
    }

    // macOS spells accents in folder names another way than editors do.
    const key = name.normalize("NFC");
    courses.keys.push(key);
    const file = yamlNamed("course", inside);
    if (!file) fault("The folder has no course.yaml.");
    if (courseKey.safeParse(key).data !== key)
      fault("A course's key has at most 100 characters, and no space at its ends.");
    const field = file && (await openYaml(reading, `${folder}/${file}`));
    if (!field) continue;
    courses.fields.set(key, field);
    const course = await readCourse(reading, key, field);
    if (course) courses.sound.push(course);
  }
  return courses;
}

async function namesIn(folder: string): Promise<string[]> {
  const names = await readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT" || error.code === "ENOTDIR") return [];
    throw error;
  });
  return names.filter((name) => !name.startsWith(".")).sort();
}

function yamlNamed(stem: string, names: string[]): string | undefined {
  return names.find((name) => YAML.test(name) && name.replace(YAML, "").toLowerCase() === stem);
}
