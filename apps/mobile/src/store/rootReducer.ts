import { combineReducers } from "@reduxjs/toolkit";
import { api } from "@/services/api";
import { accountSlice } from "./account";
import { courseSlices } from "./areas/courses";
import { lessonSlices } from "./areas/lessons";
import { quizSlices } from "./areas/quizzes";
import { socialSlices } from "./areas/social";
import { assignmentDeadlinesSlice } from "./assignmentDeadlines";
import { downloadsSlice } from "./downloads/slice";
import { installationSlice } from "./installation";
import type { Keep } from "./keep";
import { outboxSlice } from "./outbox/slice";
import { preferencesSlice } from "./preferences";
import { savedCertificatesSlice } from "./savedCertificates";
import { unsentTextSlice } from "./unsentText";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it
export function createRootReducer(keepForUser: Keep, keepForDevice: Keep) {
  return combineReducers({
    api: api.reducer,
    account: accountSlice.reducer,
    preferences: keepForDevice("preferences", preferencesSlice.reducer),
    installation: keepForUser("installation", installationSlice.reducer),
    outbox: keepForUser("outbox", outboxSlice.reducer),
    downloads: keepForUser("downloads", downloadsSlice.reducer, { only: ["lessons", "courses"] }),
    savedCertificates: keepForUser("savedCertificates", savedCertificatesSlice.reducer, { large: true }),
    assignmentDeadlines: keepForUser("assignmentDeadlines", assignmentDeadlinesSlice.reducer),
    unsentText: keepForUser("unsentText", unsentTextSlice.reducer),
    ...courseSlices(keepForUser),
    ...quizSlices(keepForUser),
    ...lessonSlices(keepForUser),
    ...socialSlices(keepForUser),
  });
}
