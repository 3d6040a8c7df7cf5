import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import { restartApp, setOnline, startAppAs, tap } from "@/testing/app";
import { host } from "@/testing/host";
import { newCompany } from "@/testing/server";
import type * as Certified from "../../../../../server/src/testing/certified";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

const { earnCertificate } = host.serverHelper<typeof Certified>("certified");

async function withCertificate() {
  const company = await newCompany();
  const ana = await company.addPerson();
  const certificate = await earnCertificate(company, ana, "Fire safety");
  return { company, ana, certificate, fileName: `certificate-${certificate.verifyCode}.pdf` };
}

test("a certificate is previewed, saved to a folder of the learner's choice, shared and verified", async () => {
  const { ana, certificate, fileName } = await withCertificate();
  const folder = new Directory(Paths.document, "picked");
  folder.create();
  const pickFolder = jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await startAppAs(ana, "/certificates");

  await tap(/^Fire safety, Earned/);
  const previewed = await host.fetch((await screen.findByTestId("pdf")).props.source.uri);
  expect(previewed.headers.get("etag")).toContain(certificate.sha256);

  pickFolder.mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" });
  for (const times of [1, 2, 3]) {
    await tap("Download");
    await waitFor(() => expect(pickFolder).toHaveBeenCalledTimes(times));
    await screen.findByRole("button", { name: "Download", disabled: false });
    expect(screen.queryByText(/Couldn’t download/)).toBeNull();
    expect(folder.list()).toHaveLength(times === 1 ? 0 : 1);
  }
  expect(await screen.findByText("Certificate saved")).toBeOnTheScreen();
  const [saved] = folder.list() as File[];
  expect([saved?.name, saved?.size]).toEqual([fileName, new File(Paths.cache, fileName).size]);

  await tap("Share");
  const asPdf = expect.objectContaining({ mimeType: "application/pdf" });
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(Paths.cache.uri + fileName, asPdf));

  await tap(/^Verify/);
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(certificate.verifyUrl));
});

test("a preview that fails can be retried, and the code is still there offline", async () => {
  const { ana, certificate } = await withCertificate();
  await startAppAs(ana, `/certificates/${certificate.id}`);
  fireEvent(await screen.findByTestId("pdf"), "error");
  await tap("Retry");
  await screen.findByTestId("pdf");

  setOnline(false);
  await restartApp(`/certificates/${certificate.id}`);
  expect(await screen.findByText(certificate.verifyCode)).toBeVisible();
  expect(await screen.findByText("Connection needed")).toBeVisible();
});

test("a revoked certificate says so, and is not offered for sharing", async () => {
  const { company, ana, certificate } = await withCertificate();
  await company.admin.post("/certificates/revoke", { code: certificate.verifyCode });
  await startAppAs(ana, `/certificates/${certificate.id}`);
  expect(await screen.findByText("Revoked")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});
