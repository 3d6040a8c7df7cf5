import type { TaughtCourse } from "@companion/core/contracts/notifications";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

interface CourseChooserProps {
  courses: TaughtCourse[];
  /** The chosen course's id. */
  value: string;
  error: string | undefined;
  onChangeText(courseId: string): void;
}

export function CourseChooser({ courses, value, error, onChangeText }: CourseChooserProps): ReactElement {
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
            <Row key={id} title={title} onPress={() => choose(id)} />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
