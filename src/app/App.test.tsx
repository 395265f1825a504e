import { screen } from "@testing-library/react-native";

import { renderApp } from "./testing/renderApp";

it("opens on the Shelf after onboarding", async () => {
  await renderApp({ tier: "free" });
  expect(screen.getByRole("heading", { name: "Shelf" })).toBeOnTheScreen();
});
