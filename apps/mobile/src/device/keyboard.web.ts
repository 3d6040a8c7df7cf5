// react-native-web takes any scroll for a drag, even the browser's own to bring a focused field into view.
export const keyboardDismissMode = "none";
