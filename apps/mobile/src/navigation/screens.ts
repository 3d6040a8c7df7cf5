import type { ScreenEntry } from "./area";
import { assignments } from "./areas/assignments";
import { certificates } from "./areas/certificates";
import { courses } from "./areas/courses";
import { lessons } from "./areas/lessons";
import { offline } from "./areas/offline";
import { profile } from "./areas/profile";
import { quizzes } from "./areas/quizzes";
import { social } from "./areas/social";
import { tabNames } from "./routes";

const areas = [courses, lessons, quizzes, assignments, certificates, social, profile, offline];

const screens = areas.flatMap((area) =>
  Object.entries<ScreenEntry>(area.screens).map(([name, entry]) => ({ name, ...entry })),
);

export const tabScreens = tabNames.flatMap((tab) => screens.filter(({ name }) => name === tab));
export const stackScreens = screens.filter((screen) => !tabScreens.includes(screen));
export const backgrounds = areas.flatMap(({ Background }) => Background ?? []);
