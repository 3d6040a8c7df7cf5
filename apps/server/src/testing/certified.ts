import type { Certificate } from "@companion/core/contracts/certificates";
import type { Company, Person } from "./company";
import { finish, linkedPages } from "./learning";
import { publishContent } from "./publishContent";

export const standardTemplate = {
  key: "standard",
  title: "Certificate of completion",
  signer: "Dana Whitfield",
  signerTitle: "Head of Learning",
};

/** Publishes a course of one lesson that gives a certificate, and has the learner complete it. */
export async function earnCertificate(company: Company, learner: Person, title: string): Promise<Certificate> {
  const key = title.toLowerCase().replace(/\W+/g, "-");
  const course = { title, selfEnroll: true, certificate: standardTemplate.key, lessons: linkedPages("only") };
  const { courses } = await publishContent(company, { courses: { [key]: course }, certificates: [standardTemplate] });
  await learner.post("/enrollments", { courseId: courses[key]!.id });
  await finish(learner, courses[key]!.lessons.only);
  return (await learner.get("/certificates")).items[0];
}
