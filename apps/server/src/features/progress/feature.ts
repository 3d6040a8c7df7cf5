import { lessonProgress, progressSave } from "@companion/core/contracts/progress";
import type { Feature } from "../../platform/feature";
import { saveProgress } from "./saveProgress";

export const progressFeature: Feature = {
  routes(app, platform) {
    app.put(
      "/progress",
      { schema: { body: progressSave, response: { 200: lessonProgress } }, config: { usesSignedInRead: true } },
      ({ caller, body }) => saveProgress(caller, body, platform),
    );
  },
};
