import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ErrorBoundary } from "../ErrorBoundary";

test("a render error shows a message, from which the app opens again", () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const fault = { isActive: true };
  function Child() {
    if (fault.isActive) throw new Error("Render failed.");
    return <Text>Home</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  expect(screen.getByText("Sayline stopped")).toBeOnTheScreen();

  fault.isActive = false;
  fireEvent.press(screen.getByRole("button", { name: "Open Sayline again" }));

  expect(screen.getByText("Home")).toBeOnTheScreen();
});
