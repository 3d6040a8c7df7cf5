import { useState, type ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { CatalogCard } from "@/components/courses/CatalogCard";
import { useCatalog } from "@/hooks/courses/useCatalog";
import { useEnrolling } from "@/hooks/courses/useEnrolling";
import type { ScreenProps } from "@/navigation/routes";

export function CatalogScreen({ navigation }: ScreenProps<"Catalog">): ReactElement {
  const [query, setQuery] = useState("");
  const catalog = useCatalog(query);
  const { enroll, joining } = useEnrolling();

  const nothingOffered = (
    <EmptyState
      icon="compass"
      title="Nothing to enroll in yet"
      message="Courses that you can join by yourself will show here."
      action={{ label: "Check again", onPress: catalog.refetch }}
    />
  );
  const nothingFound = (
    <EmptyState
      icon="search"
      title="No matching courses"
      message={`Nothing in the Catalog matches “${query.trim()}”.`}
      action={{ label: "Clear search", onPress: () => setQuery("") }}
    />
  );
  const search = <SearchField label="Search the Catalog" value={query} onChangeText={setQuery} className="mb-3" />;

  return (
    <Screen>
      <DetailHeader title="Catalog" />
      <QueryView query={catalog}>
        {({ found, isEmpty }) => (
          <List
            data={found}
            keyExtractor={({ id }) => id}
            renderItem={({ item: course }) => (
              <CatalogCard
                course={course}
                isEnrolling={joining.includes(course.id)}
                onOpen={() => navigation.navigate("CourseDetail", { courseId: course.id })}
                onEnroll={() => void enroll(course)}
              />
            )}
            ListHeaderComponent={isEmpty ? null : search}
            ListEmptyComponent={isEmpty ? nothingOffered : nothingFound}
            onRefresh={catalog.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
