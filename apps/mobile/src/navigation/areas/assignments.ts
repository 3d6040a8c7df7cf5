import { AssignmentDetailScreen } from "@/screens/learner/assignments/AssignmentDetailScreen";
import type { Area } from "../area";

export type AssignmentRoutes = {
  AssignmentDetail: { assignmentId: string };
};

export const assignments: Area<AssignmentRoutes> = {
  screens: {
    AssignmentDetail: { component: AssignmentDetailScreen, path: "assignments/:assignmentId", title: "Assignment" },
  },
};
