// Checks a folder's keys and emails against each other and against what is published already.
import type { AlreadyPublished, Publication, PublishedPath } from "@companion/core/contracts/publishing";
import { describeCycle, findCycles } from "./cycles";

export interface ReferenceFault {
  list: "courses" | "paths" | "sessions";
  key: string;
  /** The field within that entry. */
  field: PropertyKey[];
  reason: string;
}

export function referenceFaults(publication: Publication, published: AlreadyPublished): ReferenceFault[] {
  const faults: ReferenceFault[] = [];
  const courses = new Set([...published.courses, ...publication.courses].map(({ key }) => key));
  const certificates = new Set([...published.certificates, ...publication.certificates.map(({ key }) => key)]);
  const instructors = new Set(published.instructors);
  const noCourse = (key: string): string => `There is no course "${key}", in this folder or published before.`;

  for (const list of ["courses", "sessions"] as const) {
    for (const { key, instructors: emails } of publication[list]) {
      emails.forEach((email, index) => {
        const reason = `${email} is not an instructor here. Import them with the role "instructor" first.`;
        if (!instructors.has(email)) faults.push({ list, key, field: ["instructors", index], reason });
      });
    }
  }
  for (const { key, certificate } of publication.courses) {
    const reason = `There is no certificate "${certificate}", in certificates.yaml or published before.`;
    if (certificate && !certificates.has(certificate))
      faults.push({ list: "courses", key, field: ["certificate"], reason });
  }
  for (const { key, course } of publication.sessions) {
    if (course && !courses.has(course))
      faults.push({ list: "sessions", key, field: ["course"], reason: noCourse(course) });
  }
  for (const { key, courses: steps } of publication.paths) {
    steps.forEach((course, index) => {
      const place = { list: "paths" as const, key, field: ["courses", index] };
      if (!courses.has(course)) faults.push({ ...place, reason: noCourse(course) });
      else if (steps.indexOf(course) < index) faults.push({ ...place, reason: `"${course}" is in this path twice.` });
    });
  }
  return [...faults, ...pathsThatLockEachOther(publication.paths, published.paths)];
}

function pathsThatLockEachOther(incoming: PublishedPath[], published: AlreadyPublished["paths"]): ReferenceFault[] {
  const paths = new Map([...published, ...incoming].map(({ key, courses }) => [key, [...new Set(courses)]]));
  const steps = [...paths].flatMap(([path, courses]) =>
    courses.slice(1).map((course, index) => ({ path, course, before: courses[index] ?? "" })),
  );
  const waitsFor = new Map<string, string[]>();
  for (const { course, before } of steps) waitsFor.set(course, [...(waitsFor.get(course) ?? []), before]);

  return findCycles(waitsFor).flatMap((cycle) => {
    const inCycle = steps.filter(({ course, before }) => {
      return cycle.includes(course) && cycle[(cycle.indexOf(course) + 1) % cycle.length] === before;
    });
    const culprits = new Set(inCycle.map(({ path }) => path));
    const key = incoming.findLast((path) => culprits.has(path.key))?.key;
    const reason = `The paths ${[...culprits].join(" and ")} lock each other: ${describeCycle(cycle)}.`;
    return key === undefined ? [] : [{ list: "paths" as const, key, field: ["courses"], reason }];
  });
}
