import type { ReactElement } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyPage } from "@/components/common/EmptyPage";
import { GroupLabel } from "@/components/common/GroupLabel";
import { List } from "@/components/common/List";
import { Row } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { RefusedChange } from "@/components/offline/RefusedChange";
import { formatNumber } from "@/format/quantities";
import { useOutbox, type OutboxItem, type RefusedItem } from "@/hooks/offline/useOutbox";
import { useDates } from "@/hooks/useDates";

type Entry = { id: string; count: number } | OutboxItem | RefusedItem;

const group = (title: string, items: OutboxItem[]): Entry[] =>
  items.length > 0 ? [{ id: title, count: items.length }, ...items] : [];

export function OutboxScreen(): ReactElement {
  const { waiting, refused, isSyncing, syncNow, retry, discard } = useOutbox();
  const dates = useDates();
  const entries = [...group("Couldn’t sync", refused), ...group("Waiting to sync", waiting)];

  function draw({ item }: { item: Entry }): ReactElement {
    if ("count" in item) return <GroupLabel title={item.id} detail={formatNumber(item.count)} />;
    if ("reason" in item) return <RefusedChange item={item} onRetry={retry} onDiscard={discard} />;
    return (
      <Card variant="rows">
        <Row icon="cloud-upload" title={item.label} detail={dates.ago(item.createdAt)} />
      </Card>
    );
  }

  return (
    <Screen>
      <DetailHeader title="Outbox" />
      {entries.length > 0 ? (
        <List data={entries} keyExtractor={({ id }) => id} renderItem={draw} />
      ) : (
        <EmptyPage
          icon="cloud-done"
          tone="success"
          title="Everything is synced"
          message="What you do offline waits here until you have a connection."
        />
      )}
      {waiting.length > 0 && (
        <ActionBar>
          <Button label="Sync now" busy={isSyncing} onPress={syncNow} className="flex-1" />
        </ActionBar>
      )}
    </Screen>
  );
}
