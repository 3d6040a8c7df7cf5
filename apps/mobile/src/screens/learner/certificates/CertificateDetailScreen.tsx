import type { ReactElement } from "react";
import { CertificateDetail } from "@/components/certificates/CertificateDetail";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { useCertificate } from "@/hooks/certificates/useCertificates";
import type { ScreenProps } from "@/navigation/routes";

export function CertificateDetailScreen({ route }: ScreenProps<"CertificateDetail">): ReactElement {
  const query = useCertificate(route.params.certificateId);
  return (
    <Screen>
      <DetailHeader title="Certificate" />
      <QueryView query={query}>{(certificate) => <CertificateDetail certificate={certificate} />}</QueryView>
    </Screen>
  );
}
