import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textClass, type TextTone } from "@/theme/tones";

const variants = {
  tabTitle: "text-3xl font-bold",
  leadIn: "text-2xl font-medium",
  hero: "text-2xl font-bold",
  title: "text-xl font-bold",
  section: "text-lg font-bold",
  cardTitle: "text-base font-bold",
  label: "text-base font-semibold",
  body: "text-base",
  secondary: "text-sm",
  secondaryStrong: "text-sm font-semibold",
  caption: "text-xs",
  captionStrong: "text-xs font-semibold",
  overline: "text-xs font-bold uppercase tracking-widest",
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  /** Makes it a heading of this level. A screen's header holds level 1. */
  heading?: 1 | 2 | 3;
}

/** Size and colour come from `variant` and `tone`; `className` is for layout. */
export function Text({ variant = "body", tone = "ink", heading, className = "", ...rest }: TextProps): ReactElement {
  const asHeading = heading && { role: "heading" as const, "aria-level": heading };
  return <NativeText {...asHeading} {...rest} className={`${variants[variant]} ${textClass[tone]} ${className}`} />;
}
