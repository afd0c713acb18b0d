import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { openTab, pressButton, renderApp } from "./renderApp";

test("check 11: the tutorial closed on page 3 resumes there from Driver", async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton("Skip page");
  await pressButton("Skip page");
  await pressButton("Finish later");

  await openTab("Driver");
  await pressButton(/^Tutorial/);

  expect(screen.getByLabelText("Page 3 of 5")).toBeSelected();
  expect(screen.getByText("Read the tree")).toBeOnTheScreen();
});

test("a swipe turns the page", async () => {
  await renderApp({ isFirstLaunch: true });

  await act(async () =>
    fireGestureHandler(getByGestureTestId("tutorialSwipe"), [{ translationX: -120 }]),
  );

  expect(screen.getByText("Stage the car")).toBeOnTheScreen();
});
