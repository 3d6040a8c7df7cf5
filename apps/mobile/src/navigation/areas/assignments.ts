import type { Area } from "../area";

export type AssignmentRoutes = {
  AssignmentDetail: { assignmentId: string };
};

export const assignments: Area<AssignmentRoutes> = {
  screens: {},
};
