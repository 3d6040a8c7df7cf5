import type { Feature } from "../platform/feature";
import { accountsFeature } from "./accounts/feature";
import { backupFeature } from "./backup/feature";
import { filesFeature } from "./files/feature";
import { peopleFeature } from "./people/feature";

export const features: readonly Feature[] = [accountsFeature, backupFeature, filesFeature, peopleFeature];
