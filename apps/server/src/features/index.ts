import type { Feature } from "../platform/feature";
import { accountsFeature } from "./accounts/feature";
import { peopleFeature } from "./people/feature";

export const features: readonly Feature[] = [accountsFeature, peopleFeature];
