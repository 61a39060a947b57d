import type * as FileSystem from "expo-file-system";

export type FileSystemModule = Pick<typeof FileSystem, "Directory" | "File" | "FileMode" | "Paths">;

/** Returns the files in `directory`, or an empty array if it does not exist. */
export function listFiles(
  { File }: FileSystemModule,
  directory: FileSystem.Directory,
): FileSystem.File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}
