import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { formatNumber } from "@/format/quantities";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Chip<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChipRowProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  chips: readonly Chip<Value>[];
  chosen: Value;
  onChoose(value: Value): void;
  /** Wraps onto more lines, as in a form. The default scrolls sideways, out to the edges of a 16 gutter. */
  wrap?: boolean;
}

interface ChipButtonProps<Value> extends Chip<Value> {
  isChosen: boolean;
  onChoose(value: Value): void;
  /** Asks for this point of the row to be in view. */
  onReveal(x: number): void;
}

function ChipButton<Value>(props: ChipButtonProps<Value>): ReactElement {
  const { value, label, count, isChosen, onChoose, onReveal } = props;
  const centre = useRef(0);
  useEffect(() => {
    if (isChosen) onReveal(centre.current);
  }, [isChosen, onReveal]);

  function place({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    centre.current = layout.x + layout.width / 2;
    if (isChosen) onReveal(centre.current);
  }

  const look = isChosen ? "border-primary-fill bg-primary-fill" : "border-border";
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={() => onChoose(value)}
      onLayout={place}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-2xl border px-3.5 ${look}`}
    >
      <Text variant="secondaryStrong" tone={isChosen ? "on-fill" : "ink"}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="secondaryStrong" tone={isChosen ? "on-fill" : "muted"}>
          {formatNumber(count)}
        </Text>
      )}
    </Tappable>
  );
}

export function ChipRow<Value>({ label, chips, chosen, onChoose, wrap }: ChipRowProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(Infinity);
  const reveal = useCallback((x: number) => scroller.current?.scrollTo({ x: Math.max(0, x - width / 2) }), [width]);

  const group = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${wrap ? "flex-wrap" : "px-4"}`}>
      {chips.map((chip) => (
        <ChipButton
          key={String(chip.value)}
          {...chip}
          isChosen={chip.value === chosen}
          onChoose={onChoose}
          onReveal={reveal}
        />
      ))}
    </View>
  );
  if (wrap) return group;

  return (
    <View className="-mx-4" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {group}
      </ScrollView>
    </View>
  );
}
