import type { Transcript } from "@sayline/core/library";
import type { ReportStatus } from "@sayline/core/playback";
import {
  createFakeFetch,
  createTestAccount,
  createTestSegments,
  createTestTranscript,
} from "@sayline/core/testing";
import { UploadsProvider } from "@sayline/core/uploads";
import { act, fireEvent, screen } from "@testing-library/react-native";

import type { ScreenProps } from "@/navigation/routes";
import type { MediaServices } from "@/services/media/types";
import { renderScreen } from "@/testing/renderScreen";

import { TranscriptScreen } from "../TranscriptScreen";

// Each render of a row calls useSegment once, which makes the calls a render log.
const mockRenderedIds: string[] = [];
jest.mock("@sayline/core/editor", () => {
  const actual = jest.requireActual("@sayline/core/editor");
  return {
    ...actual,
    useSegment(editor: unknown, segmentId: string) {
      mockRenderedIds.push(segmentId);
      return actual.useSegment(editor, segmentId);
    },
  };
});

// Jest has no layout, so FlashList is given the size of a phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

const LONG_RECORDING = {
  mediaType: "audio/mp4",
  hasPlaybackCopy: true,
  segments: createTestSegments(Array.from({ length: 3000 }, (_, index) => ["A", `Line ${index}`])),
};

async function openScreen(overrides: Partial<Transcript>) {
  const createPlayer = jest.fn((_source: unknown, _reportStatus: ReportStatus) => ({
    pause: jest.fn(),
    release: jest.fn(),
  }));
  const shareFile = jest.fn();
  const media = { createPlayer, shareSheet: { shareFile } } as unknown as MediaServices;
  const fetch = createFakeFetch({
    "GET /transcripts": () => ({ items: [] }),
    "GET /transcripts/t1": () => createTestTranscript(overrides),
    "GET /transcripts/t1/waveform": () => ({ peaks: [] }),
    "GET /transcripts/t1/export": () =>
      new Response("Text", { headers: { "Content-Disposition": 'attachment; filename="A.txt"' } }),
  });
  const props = { route: { params: { transcriptId: "t1" } }, navigation: {} };
  renderScreen(
    <UploadsProvider fileSource={media.fileSource} onJobFinished={jest.fn()}>
      <TranscriptScreen {...(props as ScreenProps<"Transcript">)} />
    </UploadsProvider>,
    { account: createTestAccount({ fetch }), services: { media } },
  );
  await screen.findAllByTestId("segment");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const reportStatus: ReportStatus = (update) => act(() => createPlayer.mock.lastCall?.[1](update));
  return { reportStatus, shareFile };
}

function runRowAction(text: RegExp, actionName: string): void {
  fireEvent(screen.getByLabelText(text), "accessibilityAction", { nativeEvent: { actionName } });
}

function recordRenderedIds(action: () => void): Set<string> {
  mockRenderedIds.length = 0;
  action();
  return new Set(mockRenderedIds);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a keystroke re-renders one row of 3,000", async () => {
  await openScreen(LONG_RECORDING);
  runRowAction(/Line 2$/, "edit");
  const field = screen.getByLabelText("Text at 00:08");

  expect(screen.getAllByTestId("segment").length).toBeGreaterThan(5);
  expect(recordRenderedIds(() => fireEvent.changeText(field, "Line 2!"))).toEqual(new Set(["s2"]));
});

test("playback re-renders only the rows that gain or lose the highlight", async () => {
  const { reportStatus } = await openScreen(LONG_RECORDING);
  runRowAction(/Line 5$/, "edit");
  reportStatus({ isLoading: false });
  reportStatus({ positionMs: 1000 });

  expect(recordRenderedIds(() => reportStatus({ positionMs: 2000 }))).toEqual(new Set());
  expect(recordRenderedIds(() => reportStatus({ positionMs: 5000 }))).toEqual(
    new Set(["s0", "s1"]),
  );
});

test("a screen reader can bookmark a row, and hears that it is bookmarked", async () => {
  await openScreen({});
  runRowAction(/Let us start/, "bookmark");
  expect(screen.getByLabelText("Speaker A, 00:08, bookmarked: Let us start.")).toBeTruthy();
});

test("a transcript that is still recording says so and opens no field", async () => {
  await openScreen({ status: "recording" });
  fireEvent.press(screen.getByLabelText(/Let us start/));
  expect(screen.getByText("Still recording")).toBeTruthy();
  expect(screen.queryByLabelText("Text at 00:08")).toBeNull();
});

test("a transcript with no media has no player, and a tap edits the line", async () => {
  await openScreen({});
  fireEvent.press(screen.getByLabelText(/Let us start/));
  expect(screen.queryByLabelText("Play")).toBeNull();
  expect(screen.getByLabelText("Text at 00:08")).toBeTruthy();
});

test("Replace moves on when the replacement contains the query", async () => {
  await openScreen({ segments: createTestSegments([["A", "Ann met Ann."]]) });
  fireEvent.press(screen.getByRole("button", { name: "Find" }));
  fireEvent.changeText(screen.getByLabelText("Find"), "Ann");
  fireEvent.press(screen.getByRole("checkbox", { name: /Replace/ }));
  fireEvent.changeText(screen.getByLabelText("Replace with"), "Anne");
  fireEvent.press(screen.getByRole("button", { name: "Replace" }));
  fireEvent.press(screen.getByRole("button", { name: "Replace" }));
  expect(screen.getByLabelText(/Anne met Anne\.$/)).toBeTruthy();
});

test("nothing is exported if the unsaved edits cannot be saved", async () => {
  const { shareFile } = await openScreen({});
  runRowAction(/Let us start/, "bookmark");
  fireEvent.press(screen.getByLabelText("Export"));
  fireEvent.press(screen.getByText("Text (TXT)"));
  expect(await screen.findByText(/nothing was exported/)).toBeTruthy();
  expect(shareFile).not.toHaveBeenCalled();
});

test("the export sheet stays open on iOS after the file is shared", async () => {
  const { shareFile } = await openScreen({});
  fireEvent.press(screen.getByLabelText("Export"));
  fireEvent.press(screen.getByText("Text (TXT)"));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(shareFile).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Text (TXT)")).toBeTruthy();
});

test("the waveform has the role that VoiceOver can adjust", async () => {
  await openScreen({ mediaType: "audio/mp4", hasPlaybackCopy: true });
  expect(screen.getByRole("adjustable", { name: "Position" })).toBeTruthy();
});
