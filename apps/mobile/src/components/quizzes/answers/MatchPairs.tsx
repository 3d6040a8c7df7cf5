import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { asList, type AnswerProps } from "./answerProps";
import { OptionList } from "./OptionList";

export function MatchPairs({ question, value, onChange }: AnswerProps<"matching">): ReactElement {
  const [openRow, setOpenRow] = useState<number | null>(null);
  const matches = question.left.map((_, row) => asList(value)[row] ?? "");

  function match(rightId: string): void {
    onChange(matches.map((earlier, row) => (row === openRow ? rightId : earlier)));
    setOpenRow(null);
  }

  return (
    <View className="gap-3">
      {question.left.map(({ id, text }, row) => {
        const matched = question.right.find((right) => right.id === matches[row]);
        return (
          <Tappable
            key={id}
            aria-label={`${text}: ${matched?.text ?? "Choose a match"}`}
            onPress={() => setOpenRow(row)}
            className={`flex-row items-center gap-3 rounded-2xl border px-4 py-3 ${matched ? "border-primary bg-primary-tint" : "border-border bg-card"}`}
          >
            <View className="flex-1 gap-0.5">
              <Text variant="label">{text}</Text>
              <Text tone={matched ? "primary" : "muted"}>{matched?.text ?? "Choose a match"}</Text>
            </View>
            <Icon name="chevron-down" tone={matched ? "primary" : "muted"} />
          </Tappable>
        );
      })}
      {openRow !== null && (
        <Sheet
          open
          title={question.left[openRow]?.text ?? ""}
          onClose={() => setOpenRow(null)}
          actions={
            matches[openRow] ? (
              <Button
                variant="outlined"
                size="medium"
                className="flex-1"
                label="Clear this match"
                onPress={() => match("")}
              />
            ) : undefined
          }
        >
          <OptionList role="radio" options={question.right} pickedIds={[matches[openRow] ?? ""]} onPress={match} />
        </Sheet>
      )}
    </View>
  );
}
