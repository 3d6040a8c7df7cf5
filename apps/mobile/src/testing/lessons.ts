import { waitFor } from "@testing-library/react-native";
import type { TestCourse, TestLesson } from "../../../server/src/testing/contentFolder";
import type * as Publishing from "../../../server/src/testing/publishContent";
import { host } from "./host";
import { newCompany } from "./server";

const { publishCourse } = host.serverHelper<typeof Publishing>("publishContent");

/** Publishes one course, for each test to enroll a learner of its own in. */
export async function publishLessons(lessons: TestLesson[], files?: TestCourse["files"]) {
  const company = await newCompany();
  const course = await publishCourse(company, "safety", { selfEnroll: true, lessons, files });

  async function newLearner() {
    const learner = await company.addPerson();
    await learner.post("/enrollments", { courseId: course.id });
    const onServer = async (key: string) =>
      (await learner.get(`/courses/${course.id}`)).modules[0].lessons.find(({ id }: any) => id === course.lessons[key]);
    return Object.assign(learner, {
      pathTo: (key: string) => `/lessons/${course.lessons[key]}?courseId=${course.id}`,
      expectOnServer: (key: string, state: object) =>
        waitFor(async () => expect(await onServer(key)).toMatchObject(state)),
    });
  }
  return { ...course, newLearner };
}
