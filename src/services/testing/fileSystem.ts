import { Directory, Paths } from "expo-file-system";

// jest-expo backs expo-file-system with an in-memory file system.

export function resetFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

/** Returns the URIs of all files below `directory`. */
export function listFiles(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry.uri));
}
