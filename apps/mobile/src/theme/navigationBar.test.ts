import { screen, waitFor } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import { startAppAs, tap } from "@/testing/app";
import { newCompany } from "@/testing/server";

test("Android's three-button bar follows the chosen theme", async () => {
  const buttons = () => screen.UNSAFE_getByType(NavigationBar).props.style;
  await startAppAs(await (await newCompany()).addPerson(), "/profile");
  await screen.findByRole("radio", { name: "Dark" });
  expect(buttons()).toBe("dark");
  await tap("Dark", "radio");
  await waitFor(() => expect(buttons()).toBe("light"));
});
