import { chooseVoiceId, mergeVoices } from "../voices";

const createServerVoices = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `s${index}`, label: `Server ${index}` }));
const createDeviceVoices = (...languages: string[]) =>
  languages.map((language, index) => ({ id: `d${index}`, name: `Device ${index}`, language }));

describe("mergeVoices", () => {
  it("lists six voices, keeping two for the phone", () => {
    const voices = mergeVoices(createServerVoices(6), createDeviceVoices("en", "en", "en"), "en");
    const expectedIds = ["s0", "s1", "s2", "s3", "device:d0", "device:d1"];
    expect(voices.map((voice) => voice.id)).toEqual(expectedIds);
  });

  it("lists only the phone's voices for the language", () => {
    const voices = mergeVoices([], createDeviceVoices("fr-FR", "en-GB", "en_US"), "en");
    expect(voices.map((voice) => voice.id)).toEqual(["device:d1", "device:d2"]);
  });
});

describe("chooseVoiceId", () => {
  const voices = mergeVoices(createServerVoices(2), createDeviceVoices("en"), "en");
  const deviceOnlyVoices = mergeVoices([], createDeviceVoices("en"), "en");

  it("keeps a stored voice that is listed", () => {
    expect(chooseVoiceId(voices, "device:d0", true)).toBe("device:d0");
  });

  it("replaces the voice of another phone with the server's default", () => {
    expect(chooseVoiceId(voices, "device:other", true)).toBeNull();
  });

  it("uses the phone's voice for a language that the server cannot speak", () => {
    expect(chooseVoiceId(deviceOnlyVoices, null, true)).toBe("device:d0");
  });

  it("keeps a server voice while its list is unavailable, so cached phrases still play", () => {
    expect(chooseVoiceId(deviceOnlyVoices, "s1", false)).toBe("s1");
  });
});
