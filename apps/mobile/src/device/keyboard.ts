export const keyboardDismissMode = "on-drag";
