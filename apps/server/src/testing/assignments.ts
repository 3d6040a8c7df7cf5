import type { UploadedFile } from "@companion/core/contracts/assignments";
import type { ApiClient } from "./apiClient";
import type { Company, Person } from "./company";
import { publishCourse } from "./publishContent";

/** Written out by hand, since the phone tests have no FormData of Node's. */
export function multipartOf(name: string, content: Uint8Array | string) {
  const opening = `--cut\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`;
  const body = Buffer.concat([opening, content, "\r\n--cut--\r\n"].map((part) => Buffer.from(part)));
  return { body, headers: { "content-type": "multipart/form-data; boundary=cut" } };
}

export function sendUpload(person: ApiClient, name: string, content: Uint8Array | string = "My work", query = "") {
  const { body, headers } = multipartOf(name, content);
  return person.send("POST", `/uploads${query}`, body, headers);
}

export async function upload(person: ApiClient, name: string, content?: Uint8Array | string): Promise<UploadedFile> {
  const { status, text, body } = await sendUpload(person, name, content);
  if (status !== 200) throw new Error(`Uploading ${name} answered ${status}: ${text}`);
  return body;
}

/** Publishes the course `safety` with one assignment, and enrolls the person. Gives the assignment's address. */
export async function setAssignment(company: Company, person: Person, fields: object = {}, course: object = {}) {
  const lessons = [{ key: "plan", title: "Draw your exit plan", type: "assignment" as const, ...fields }];
  const { id } = await publishCourse(company, "safety", { title: "Fire safety", selfEnroll: true, lessons, ...course });
  await person.post("/enrollments", { courseId: id });
  return `/assignments/${(await person.get(`/courses/${id}`)).modules[0].lessons.at(-1).assignmentId}`;
}
