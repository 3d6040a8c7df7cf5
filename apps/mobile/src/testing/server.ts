import type * as Companies from "../../../server/src/testing/company";
import type * as Mailbox from "../../../server/src/testing/mailbox";
import type * as Publishing from "../../../server/src/testing/publishContent";
import type * as Samples from "../../../server/src/testing/samples";
import { host } from "./host";

export type { Company, Person } from "../../../server/src/testing/company";

export const server: Companies.ServerAddress & { dataDir: string } = JSON.parse(process.env.TEST_SERVER!);

const companies = host.serverHelper<typeof Companies>("company");

export const { PASSWORD } = companies;
export const newCompany = () => companies.newCompany(server);
export const signInAgain = (email: string) => companies.signIn(server, email);
export const { mailTo, linkIn } = host.serverHelper<typeof Mailbox>("mailbox");
export const samples = host.serverHelper<typeof Samples>("samples");
export const { publishCourse } = host.serverHelper<typeof Publishing>("publishContent");
