import { listOf } from "@companion/core/contracts/common";
import {
  importedPassword,
  importReport,
  peopleImport,
  standingChange,
  standingReport,
} from "@companion/core/contracts/people";
import { limits } from "@companion/core/limits";
import type { Routes } from "../../platform/feature";
import { changeStanding } from "./changeStanding";
import { listImportedPasswords } from "./importedPasswords";
import { importPeople } from "./importPeople";

export const adminRoutes: Routes = (app, platform) => {
  app.post(
    "/tenants/:tenant/people",
    { bodyLimit: limits.backOfficeRequestBytes, schema: { body: peopleImport, response: { 200: importReport } } },
    ({ admin, body }) => importPeople(admin, body, platform),
  );

  app.get(
    "/tenants/:tenant/people/imported-passwords",
    { schema: { response: { 200: listOf(importedPassword) } } },
    ({ admin }) => listImportedPasswords(admin, platform),
  );

  app.put(
    "/tenants/:tenant/people/standing",
    { schema: { body: standingChange, response: { 200: standingReport } } },
    ({ admin, body }) => changeStanding(admin, body, platform),
  );
};
