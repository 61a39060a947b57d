import { renderHook } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { useAndroidBack } from "../useAndroidBack";

let mockIsFocused = true;
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => mockIsFocused }));

function renderAndroidBack({ isEnabled = true, isFocused = true }) {
  mockIsFocused = isFocused;
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(isEnabled, onBack));
  return { onBack, listener: addListener.mock.lastCall?.[1] as (() => boolean) | undefined };
}

afterEach(() => jest.restoreAllMocks());

test("consumes Back and calls onBack", () => {
  const { onBack, listener } = renderAndroidBack({});
  expect(listener?.()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test.each([{ isEnabled: false }, { isFocused: false }])("leaves Back alone with %j", (options) => {
  expect(renderAndroidBack(options).listener).toBeUndefined();
});
