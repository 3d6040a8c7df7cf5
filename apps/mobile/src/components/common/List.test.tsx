import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { List } from "./List";
import { Text } from "./Text";

const listOf = (names: string[]) => <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

test("a row's size that arrives after the list has shrunk is ignored", () => {
  render(listOf(["Ana", "Ben", "Dana"]));
  const { onLayout } = screen.UNSAFE_getAllByProps({ index: 2 }).at(-1)!.findByType(View).props;
  screen.rerender(listOf(["Ana"]));

  expect(screen.queryByText("Dana")).toBeNull();
  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 40 } } })).not.toThrow();
});
