import { matcherFor, searchText } from "@companion/core/courses/list/search";
import { useState, type ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { Icon } from "@/components/common/Icon";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Row } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { zoneName } from "@/format/zoneName";
import { useTimeZones } from "@/hooks/profile/accountChanges";
import { useUser } from "@/hooks/useUser";

const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function TimeZoneScreen(): ReactElement {
  const { timezone: chosen } = useUser();
  const [search, setSearch] = useState("");
  const zones = useTimeZones();
  const matcher = matcherFor(search);
  const matches = (zone: string): boolean => matcher(searchText({ title: zoneName(zone), summary: "" }));

  return (
    <Screen>
      <DetailHeader title="Time zone" />
      <SearchField label="Search cities" value={search} onChangeText={setSearch} className="mx-4 mb-3" />
      <QueryView query={zones}>
        {(all) => (
          <List
            data={[...new Set([chosen, deviceZone, ...all])].filter(matches)}
            ItemSeparatorComponent={null}
            ListEmptyComponent={
              <EmptyState icon="globe-outline" title="No such city" message="Try the nearest large one." />
            }
            renderItem={({ item: zone }) => (
              <Row
                title={zoneName(zone)}
                detail={zone === deviceZone ? "This device’s time zone" : undefined}
                spokenLabel={zone === chosen ? `${zoneName(zone)}, chosen` : undefined}
                trailing={zone === chosen && <Icon name="checkmark" tone="primary" />}
                onPress={() => zones.choose(zone)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
