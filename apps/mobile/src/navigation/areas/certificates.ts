import type { Area } from "../area";

export type CertificateRoutes = {
  Certificates: undefined;
  CertificateDetail: { certificateId: string };
};

export const certificates: Area<CertificateRoutes> = {
  screens: {},
};
