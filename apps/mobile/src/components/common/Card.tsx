import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "./Tappable";

const variants = {
  plain: "rounded-2xl p-4",
  hero: "rounded-3xl p-5",
  /** For a stack of `Row`s. */
  rows: "rounded-2xl px-4 py-1",
};

interface CardProps {
  children: ReactNode;
  variant?: keyof typeof variants;
  /** Makes the whole card one button, which may then hold no other control. */
  onPress?(): void;
  /** What a screen reader says in place of a pressable card's text. */
  spokenLabel?: string;
  className?: string;
}

export function Card({ children, variant = "plain", onPress, spokenLabel, className = "" }: CardProps): ReactElement {
  const look = `border border-border bg-card ${variants[variant]} ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} className={look}>
      {children}
    </Tappable>
  );
}
