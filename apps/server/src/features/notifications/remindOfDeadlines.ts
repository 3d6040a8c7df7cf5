import { setImmediate as letOthersRun } from "node:timers/promises";
import { DAY_MS } from "@companion/core/time/zones";
import { sql, type SQL } from "drizzle-orm";
import { chunks } from "../../platform/chunks";
import { rowsOf } from "../../platform/database/database";
import type { Sweep } from "../../platform/feature";
import { notify, PEOPLE_PER_BATCH } from "./notify";

/** Those in one time zone who have yet to hear of one deadline. */
interface Reminder {
  cause: string;
  title: string;
  deepLink: string;
  dueMs: number;
  timezone: string;
  userIds: string[];
}

/** As on Home, an assignment added to a course that someone has completed is not owed by them. */
const unfinishedWork = sql`
  select e.user_id, e.due_at, c.title, '/courses/' || c.id as deep_link
  from enrollments e join courses c on c.id = e.course_id
  where e.status in ('not_started', 'in_progress')
  union all
  select e.user_id, a.due_at, l.title, '/assignments/' || a.id
  from assignments a
  join lessons l on l.id = a.lesson_id and not l.archived
  join enrollments e on e.course_id = l.course_id and e.status in ('not_started', 'in_progress')
  where not exists (
    select from submissions s
    where s.assignment_id = a.id and s.user_id = e.user_id and s.status not in ('draft', 'withdrawn'))`;

/** The cause holds the due date, so a deadline that is moved earns one new reminder. */
function remindersOwed(now: Date): SQL {
  const tomorrow = new Date(now.getTime() + DAY_MS);
  return sql`
    select cause, title, deep_link as "deepLink", due_ms::float8 as "dueMs", timezone, json_agg(user_id) as "userIds"
    from (${unfinishedWork}) work
    join users on users.id = work.user_id and users.standing = 'active',
    lateral (select (extract(epoch from due_at) * 1000)::bigint as due_ms) due,
    lateral (select 'deadline:' || deep_link || ':' || due_ms as cause) named
    where due_at > ${now.toISOString()} and due_at <= ${tomorrow.toISOString()}
      and not exists (select from notifications n where n.cause = named.cause and n.user_id = work.user_id)
    group by cause, title, deep_link, due_ms, timezone`;
}

function dueInWords({ dueMs, timezone }: Reminder): string {
  const format = { timeZone: timezone, weekday: "long", day: "numeric", month: "long" } as const;
  return new Date(dueMs).toLocaleString("en-GB", { ...format, hour: "2-digit", minute: "2-digit" });
}

/** Two servers may find the same reminder owed; its cause lets only one of them give it. */
export const remindOfDeadlines: Sweep = {
  name: "deadline reminders",
  schedule: "17 */5 * * * *",
  async run(platform) {
    for (const reminder of await rowsOf<Reminder>(platform.db, remindersOwed(platform.now()))) {
      const { cause, deepLink, title, userIds } = reminder;
      const message = { cause, deepLink, title: `${title} is due soon`, body: `Due ${dueInWords(reminder)}.` };
      for (const batch of chunks(userIds.sort(), PEOPLE_PER_BATCH)) {
        await platform.transaction((tx) => notify(tx, batch, { ...message, kind: "deadline" }));
        await letOthersRun();
      }
    }
  },
};
