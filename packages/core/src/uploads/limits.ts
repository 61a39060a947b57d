import type { User } from "../account";
import { formatBytes, formatTime } from "../format";
import type { PickedFile } from "./files";

export const ALLOWED_EXTENSIONS = "mp3 m4a wav aac ogg flac mp4 mov webm".split(" ");

const MAX_SIZE_BYTES = 2 * 1024 ** 3;
const MAX_DURATION_MS = 4 * 60 * 60 * 1000;
const MAX_SPEAKER_COUNT = 10;

const ALLOWED_TYPES_TEXT = `${ALLOWED_EXTENSIONS.slice(0, -1).join(", ")} or ${ALLOWED_EXTENSIONS.at(-1)}`;

export const FILE_LIMITS_TEXT = `${ALLOWED_TYPES_TEXT}, up to 2 GB and 4 hours`;

/** A null value lets the server count the speakers. */
export const SPEAKER_COUNT_OPTIONS: { value: number | null; label: string }[] = [
  { value: null, label: "Auto" },
  ...Array.from({ length: MAX_SPEAKER_COUNT - 1 }, (_, index) => ({
    value: index + 2,
    label: `${index + 2} speakers`,
  })),
];

export type Refusal = { title: string; message: string };

type FileDetails = Pick<PickedFile, "name" | "sizeBytes" | "durationMs">;
type Storage = Pick<User, "storageUsedBytes" | "storageQuotaBytes">;

export function hasAllowedExtension(fileName: string): boolean {
  return ALLOWED_EXTENSIONS.some((extension) => fileName.toLowerCase().endsWith(`.${extension}`));
}

/** Returns why `file` cannot be uploaded, or null. Without `storage`, the server checks the quota. */
export function findRefusal(file: FileDetails, storage?: Storage): Refusal | null {
  const { name, sizeBytes, durationMs } = file;
  if (!hasAllowedExtension(name)) {
    return {
      title: "This type of file can't be captioned",
      message: `Choose an audio or video file: ${ALLOWED_TYPES_TEXT}.`,
    };
  }
  if (sizeBytes === 0) {
    return {
      title: "This file is empty",
      message: "It holds no sound. Check that it has finished recording or downloading.",
    };
  }
  if (sizeBytes > MAX_SIZE_BYTES) {
    return {
      title: "This file is too large",
      message: `It is ${formatBytes(sizeBytes)}, and the limit is 2 GB. Split it, or choose a smaller file.`,
    };
  }
  if (durationMs !== null && durationMs > MAX_DURATION_MS) {
    return {
      title: "This recording is too long",
      message: `It lasts ${formatTime(durationMs)}, and the limit is 4 hours. Split it into shorter parts.`,
    };
  }
  const overageBytes = storage
    ? storage.storageUsedBytes + sizeBytes - storage.storageQuotaBytes
    : 0;
  if (overageBytes > 0) {
    return {
      title: "Not enough storage",
      message: `This file is ${formatBytes(overageBytes)} over the storage you have left. Delete something from your library first.`,
    };
  }
  return null;
}
