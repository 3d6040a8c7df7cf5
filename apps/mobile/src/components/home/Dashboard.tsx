import type { Entry } from "@companion/core/courses/list/entries";
import type { ReactElement } from "react";
import { Card } from "@/components/common/Card";
import { FigureStrip } from "@/components/common/FigureStrip";
import { Row } from "@/components/common/Row";
import { ScrollBody } from "@/components/common/ScrollBody";
import { NoCourses } from "@/components/courses/NoCourses";
import { UpcomingSessions } from "@/components/sessions/UpcomingSessions";
import { useHome } from "@/hooks/courses/useHome";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { ContinueCard } from "./ContinueCard";
import { Deadlines } from "./Deadlines";

export function Dashboard({ entries }: { entries: readonly Entry[] }): ReactElement {
  const home = useHome(entries);
  const navigation = useAppNavigation();
  const hasCourses = entries.length > 0;

  return (
    <ScrollBody onRefresh={home.refresh} className="gap-5 px-4 pb-6">
      {!hasCourses && <NoCourses />}
      {home.featured && <ContinueCard enrollment={home.featured} />}
      {hasCourses && <FigureStrip figures={home.figures} />}
      {hasCourses && <Deadlines home={home} />}
      <UpcomingSessions />
      {hasCourses && (
        <Card variant="rows">
          {home.isOnPath && (
            <Row
              icon="trail-sign"
              title="Learning Paths"
              detail="Courses to take in order"
              onPress={() => navigation.navigate("Paths")}
            />
          )}
          <Row
            icon="compass"
            title="Find something new"
            detail="Courses that you can enroll in"
            onPress={() => navigation.navigate("Catalog")}
          />
        </Card>
      )}
    </ScrollBody>
  );
}
