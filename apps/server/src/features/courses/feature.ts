import { idParams, listOf } from "@companion/core/contracts/common";
import { catalogCourse, course, lessonHome } from "@companion/core/contracts/courses";
import type { Feature, Routes } from "../../platform/feature";
import { withEtag } from "../../platform/http/etag";
import { asBuilt } from "../../platform/http/writtenReplies";
import { enrolledLesson } from "../access/lessonAccess";
import { showCatalog } from "./showCatalog";
import { showCourse } from "./showCourse";

const routes: Routes = (app, platform) => {
  app.get("/catalog", { schema: { response: { 200: listOf(catalogCourse) } }, onSend: withEtag }, ({ caller }) =>
    showCatalog(caller, platform),
  );

  app.get(
    "/courses/:id",
    {
      schema: { params: idParams, response: { 200: course } },
      config: { usesSignedInRead: true },
      serializerCompiler: asBuilt,
      onSend: withEtag,
    },
    ({ caller, params }) => showCourse(caller, params.id, platform),
  );

  app.get("/lessons/:id", { schema: { params: idParams, response: { 200: lessonHome } } }, ({ caller, params }) =>
    enrolledLesson(platform.db, caller, params.id),
  );
};

export const coursesFeature: Feature = { routes };
