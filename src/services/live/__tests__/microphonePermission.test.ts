import { createMicrophonePermission } from "../microphonePermission";

function setUpPermission({ isGranted, answer }: { isGranted: boolean; answer: boolean }) {
  const audio = {
    getRecordingPermissionsAsync: async () => ({ granted: isGranted }),
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: answer })),
  };
  return { audio, permission: createMicrophonePermission(audio, { openSettings: async () => {} }) };
}

test.each([true, false])("returns the user's answer %s to the system dialog", async (answer) => {
  const { permission } = setUpPermission({ isGranted: false, answer });
  expect(await permission.request()).toBe(answer);
});

test("does not ask again once access is granted", async () => {
  const { permission, audio } = setUpPermission({ isGranted: true, answer: false });
  expect(await permission.request()).toBe(true);
  expect(audio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});
