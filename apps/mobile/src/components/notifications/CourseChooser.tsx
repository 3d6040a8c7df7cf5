import type { TaughtCourse } from "@companion/core/contracts/notifications";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { DraftField } from "@/hooks/useDraft";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

interface CourseChooserProps {
  courses: TaughtCourse[];
  /** Its value is the chosen course's id. */
  field: DraftField;
}

export function CourseChooser({ courses, field: { value, error, onChangeText } }: CourseChooserProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const choose = (id: string): void => {
    onChangeText(id);
    setOpen(false);
  };
  return (
    <View className="gap-2">
      <Text variant="secondaryStrong">To everyone on</Text>
      <Card variant="rows">
        <Row
          icon="book"
          title={courses.find(({ id }) => id === value)?.title ?? "Choose a course"}
          onPress={() => setOpen(true)}
        />
      </Card>
      {error ? (
        <Text role="alert" variant="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
      <Sheet open={isOpen} title="Your courses" onClose={() => setOpen(false)}>
        <View>
          {courses.map(({ id, title }) => (
            <Row
              key={id}
              title={title}
              trailing={id === value && <Icon name="checkmark" tone="primary" label="Chosen" />}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
