import type { ReactElement } from "react";
import { CertificateCard } from "@/components/certificates/CertificateCard";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { useCertificates } from "@/hooks/certificates/useCertificates";
import type { ScreenProps } from "@/navigation/routes";

export function CertificatesScreen({ navigation }: ScreenProps<"Certificates">): ReactElement {
  const query = useCertificates();
  const open = (certificateId: string): void => navigation.navigate("CertificateDetail", { certificateId });
  const empty = (
    <EmptyState
      icon="ribbon"
      title="No certificates yet"
      message="Complete a course that gives a certificate, and it will be here to download and share."
      action={{ label: "Find a course", onPress: () => navigation.navigate("Catalog") }}
    />
  );

  return (
    <Screen>
      <DetailHeader title="Certificates" />
      <QueryView query={query}>
        {(certificates) => (
          <List
            data={certificates}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <CertificateCard certificate={item} onOpen={() => open(item.id)} />}
            ListEmptyComponent={empty}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
