import type { Area } from "../area";

export type CourseRoutes = {
  Home: undefined;
  MyCourses: undefined;
  Catalog: undefined;
  CourseDetail: { courseId: string };
  Paths: undefined;
  PathDetail: { pathId: string };
};

export const courses: Area<CourseRoutes> = {
  screens: {},
};
