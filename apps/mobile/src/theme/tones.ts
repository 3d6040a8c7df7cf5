/** What a colour means. Each tone is a token for text and icons, with a wash to set behind them. */
export type Tone = "muted" | "primary" | "success" | "warning" | "danger";

export type TextTone = Tone | "ink" | "on-fill";

export const textClass: Record<TextTone, string> = {
  ink: "text-ink",
  muted: "text-muted",
  primary: "text-primary",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  "on-fill": "text-on-fill",
};

export const washClass: Record<Tone, string> = {
  muted: "bg-surface",
  primary: "bg-primary-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
};

export const solidClass: Record<Tone, string> = {
  muted: "bg-muted",
  primary: "bg-primary",
  success: "bg-success",
  warning: "bg-warning",
  danger: "bg-danger",
};
