/** The same in both themes: fills that carry white text, and what darkens a cover or the page behind a dialog. */
const constant = {
  "primary-fill": "#2f69ff",
  "success-fill": "#0b7f58",
  "danger-fill": "#cf2718",
  "on-fill": "#ffffff",
  "cover-start": "#1d4ed8",
  "cover-end": "#172f6e",
  scrim: "#00000099",
  stage: "#000000",
  "input-border": "#848a9e",
};

const light = {
  ...constant,
  page: "#ffffff",
  card: "#ffffff",
  surface: "#f3f4f6",
  ink: "#1c1e26",
  muted: "#666d82",
  border: "#e9eaec",
  primary: "#1e5dff",
  "primary-tint": "#ecf1ff",
  success: "#0b7f58",
  "success-tint": "#e7f8f2",
  warning: "#b94e05",
  "warning-tint": "#fef1e8",
  danger: "#cf2718",
  "danger-tint": "#fceae8",
};

export type Palette = typeof light;

/** Each token is also a class: `bg-card`, `text-muted`, `border-primary`. */
export type ColorToken = keyof Palette;

const dark: Palette = {
  ...constant,
  page: "#1c1e26",
  card: "#2d313d",
  surface: "#33394b",
  ink: "#f8f9fa",
  muted: "#adb2c3",
  border: "#424650",
  primary: "#80a4ff",
  "primary-tint": "#303b5a",
  success: "#11c489",
  "success-tint": "#294547",
  warning: "#fb9744",
  "warning-tint": "#4c403d",
  danger: "#ff8181",
  "danger-tint": "#4c3640",
};

export const palettes = { light, dark };

export type Scheme = keyof typeof palettes;
export type ThemeChoice = Scheme | "system";
