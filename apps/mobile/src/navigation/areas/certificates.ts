import { CertificateDetailScreen } from "@/screens/learner/certificates/CertificateDetailScreen";
import { CertificatesScreen } from "@/screens/learner/certificates/CertificatesScreen";
import type { Area } from "../area";

export type CertificateRoutes = {
  Certificates: undefined;
  CertificateDetail: { certificateId: string };
};

export const certificates: Area<CertificateRoutes> = {
  screens: {
    Certificates: { component: CertificatesScreen, path: "certificates", title: "Certificates" },
    CertificateDetail: {
      component: CertificateDetailScreen,
      path: "certificates/:certificateId",
      title: "Certificate",
    },
  },
};
