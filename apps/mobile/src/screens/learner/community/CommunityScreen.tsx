import type { ReactElement } from "react";
import { View } from "react-native";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { ChipRow } from "@/components/common/ChipRow";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { PostCard } from "@/components/community/PostCard";
import { Bell } from "@/components/notifications/Bell";
import { useFeed, useTopics } from "@/hooks/community/useFeed";
import type { ScreenProps } from "@/navigation/routes";

export function CommunityScreen({ navigation, route }: ScreenProps<"Community">): ReactElement {
  const topic = route.params?.topic;
  const feed = useFeed(topic ?? null);
  // The chosen topic keeps its chip after its last post goes.
  const chips = [...new Set([undefined, ...useTopics(), topic])].map((name) => ({ value: name, label: name ?? "All" }));
  const choose = (chosen?: string): void => navigation.setParams({ topic: chosen });
  return (
    <Screen>
      <TabHeader leadIn="Ask and share," title="Community">
        <Bell />
      </TabHeader>
      {chips.length > 1 && (
        <View className="px-4 pb-3">
          <ChipRow label="Topic" chips={chips} chosen={topic} onChoose={choose} />
        </View>
      )}
      <QueryView query={feed}>
        {(posts) => (
          <List
            key={topic}
            data={posts}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PostCard post={item} onPress={() => navigation.navigate("PostDetail", { postId: item.id })} />
            )}
            onRefresh={feed.refetch}
            onEndReached={feed.loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="chatbubbles"
                title="No posts yet"
                message="Ask a question, or share what you learned."
              />
            }
          />
        )}
      </QueryView>
      <ActionBar>
        <Button
          size="medium"
          icon="create-outline"
          label="New post"
          onPress={() => navigation.navigate("NewPost", { topic })}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
