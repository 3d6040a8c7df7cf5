import { CatalogScreen } from "@/screens/learner/courses/CatalogScreen";
import { CourseDetailScreen } from "@/screens/learner/courses/CourseDetailScreen";
import { MyCoursesScreen } from "@/screens/learner/courses/MyCoursesScreen";
import { HomeScreen } from "@/screens/learner/home/HomeScreen";
import { PathDetailScreen } from "@/screens/learner/paths/PathDetailScreen";
import { PathsScreen } from "@/screens/learner/paths/PathsScreen";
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
  screens: {
    Home: { component: HomeScreen, path: "", title: "Home" },
    MyCourses: { component: MyCoursesScreen, path: "courses", title: "My Courses" },
    Catalog: { component: CatalogScreen, path: "catalog", title: "Catalog" },
    CourseDetail: { component: CourseDetailScreen, path: "courses/:courseId", title: "Course" },
    Paths: { component: PathsScreen, path: "paths", title: "Learning Paths" },
    PathDetail: { component: PathDetailScreen, path: "paths/:pathId", title: "Learning Path" },
  },
};
