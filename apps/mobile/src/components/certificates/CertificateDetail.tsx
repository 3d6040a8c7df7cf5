import type { Certificate } from "@companion/core/contracts/certificates";
import type { ReactElement } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Notice } from "@/components/common/Notice";
import { Row } from "@/components/common/Row";
import { ScrollBody } from "@/components/common/ScrollBody";
import { Text } from "@/components/common/Text";
import { useCertificateActions } from "@/hooks/certificates/useCertificateActions";
import { useDates } from "@/hooks/useDates";
import { CertificatePreview } from "./CertificatePreview";

export function CertificateDetail({ certificate }: { certificate: Certificate }): ReactElement {
  const { courseTitle, learnerName, issuedAt, verifyCode, pdfKey, revoked } = certificate;
  const { busy, run, verify } = useCertificateActions(certificate);
  const dates = useDates();
  const action = { className: "grow", disabled: pdfKey === null } as const;

  return (
    <>
      <ScrollBody className="gap-4 px-4 pb-6">
        {revoked && (
          <Notice
            tone="danger"
            title="Revoked"
            message="This certificate is no longer valid. Your administrator can tell you why."
          />
        )}
        {!revoked && pdfKey === null && (
          <Notice message="Your PDF is being made, and will appear here." icon="hourglass" />
        )}
        {!revoked && pdfKey !== null && <CertificatePreview pdfKey={pdfKey} title={`Certificate for ${courseTitle}`} />}
        <Text variant="hero" heading={2} maxFontSizeMultiplier={1.5}>
          {courseTitle}
        </Text>
        <Card variant="rows">
          <Row icon="person" title={learnerName} detail="Issued to" />
          <Row icon="calendar" title={dates.date(issuedAt)} detail="Date of completion" />
          <Row icon="key" title={verifyCode} detail="Verification code" selectable />
        </Card>
        <Card variant="rows">
          <Row
            icon="shield-checkmark"
            tone={revoked ? "muted" : "success"}
            title="Verify"
            detail="Open the public page that anyone can check"
            trailing={<Icon name="open-outline" size={18} tone="muted" />}
            onPress={verify}
          />
        </Card>
      </ScrollBody>
      {!revoked && (
        <ActionBar>
          <Button
            {...action}
            label="Share"
            icon="share-social"
            variant="soft"
            busy={busy === "share"}
            onPress={() => run("share")}
          />
          <Button
            {...action}
            label="Download"
            icon="download"
            busy={busy === "download"}
            onPress={() => run("download")}
          />
        </ActionBar>
      )}
    </>
  );
}
