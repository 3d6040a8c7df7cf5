import type { Certificate } from "@companion/core/contracts/certificates";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useDates } from "@/hooks/useDates";

export function CertificateCard({ certificate, onOpen }: { certificate: Certificate; onOpen(): void }): ReactElement {
  const { courseTitle, issuedAt, revoked } = certificate;
  const earned = `Earned ${useDates().date(issuedAt)}`;
  return (
    <Card
      onPress={onOpen}
      spokenLabel={`${courseTitle}, ${earned}${revoked ? ", Revoked" : ""}`}
      className="flex-row items-center gap-3"
    >
      <IconTile icon="ribbon" size="large" tone={revoked ? "muted" : "success"} />
      <View className="flex-1 gap-1">
        <Text variant="cardTitle">{courseTitle}</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="secondary" tone="muted">
            {earned}
          </Text>
          {revoked && <Pill label="Revoked" tone="danger" icon="close-circle" />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
