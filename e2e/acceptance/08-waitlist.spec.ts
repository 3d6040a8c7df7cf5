import { publishContent } from "../../apps/server/src/testing/publishContent";
import { sampleSession } from "../../apps/server/src/testing/sampleSession";
import { expect, test } from "../support/test";

test("Waitlist: when A cancels, B is enrolled and notified", async ({ company, learner, app: appOfA, newApp }) => {
  await publishContent(company, { sessions: [sampleSession({ title: "Fire drill", capacity: 1 })] });
  await appOfA.signIn(learner, "/sessions");
  await appOfA.tap(/Fire drill/);
  await appOfA.tap("Enroll");
  await expect(appOfA.button("Cancel enrollment")).toBeVisible();

  const appOfB = await newApp();
  await appOfB.signIn(await company.addPerson(), "/sessions");
  await appOfB.tap(/Fire drill.*Full/);
  await appOfB.tap("Enroll on the waitlist");
  await expect(appOfB.text("Waitlist no. 1")).toBeVisible();

  await appOfA.tap("Cancel enrollment");
  await appOfA.tap("Give up seat");

  await expect(appOfB.button("You have a seat in Fire drill")).toBeVisible();
  await expect(appOfB.text(/^Enrolled$/)).toBeVisible();
  await appOfB.open("/sessions");
  await appOfB.tap("Notifications, 1 unread");
  await appOfB.tap(/^Unread\. You have a seat in Fire drill/);
  await expect(appOfB.button("Cancel enrollment")).toBeVisible();
  await appOfB.tap("Back");
  await expect(appOfB.button(/^You have a seat in Fire drill/)).toBeVisible();
});
