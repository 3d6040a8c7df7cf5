import type { Page } from "@playwright/test";
import type { Company, Person } from "../../apps/server/src/testing/company";
import type { TestCourse, TestLesson } from "../../apps/server/src/testing/contentFolder";
import { publishCourse } from "../../apps/server/src/testing/publishContent";

export async function enrollIn(company: Company, learner: Person, lessons: TestLesson[], files?: TestCourse["files"]) {
  const course = await publishCourse(company, "fire-safety", {
    title: "Fire safety",
    selfEnroll: true,
    lessons,
    files,
  });
  await learner.post("/enrollments", { courseId: course.id });
  const onServer = async (key: string) =>
    (await learner.get(`/courses/${course.id}`)).modules[0].lessons.find(({ id }: any) => id === course.lessons[key]);
  return { ...course, onServer, pathTo: (key: string) => `/lessons/${course.lessons[key]}` };
}

export function videoOf(page: Page) {
  const element = page.locator("video");
  return {
    element,
    position: () => element.evaluate((video: HTMLVideoElement) => video.currentTime),
    seekTo: (seconds: number) => element.evaluate((video: HTMLVideoElement, to) => (video.currentTime = to), seconds),
    speedUp: (rate: number) => element.evaluate((video: HTMLVideoElement, to) => (video.playbackRate = to), rate),
  };
}

/** A package's own page: inside the host page, inside the app. */
export const packageOf = (page: Page) => page.frameLocator("iframe").frameLocator("iframe");
