import { File } from "expo-file-system";
import { Linking, Platform } from "react-native";

import type { ExternalFile, IncomingFiles } from "../types";
import { createExternalFile } from "./createExternalFile";

/** A larger file is copied only if it is read, since the import refuses it by its size. */
const MAX_EARLY_COPY_BYTES = 64 * 1024 * 1024;

/** iOS hands over a copy in the app's inbox, and Android a content URI. */
function isFileUrl(url: string): boolean {
  return Platform.OS === "ios" ? /^file:.*Inbox\/[^/]+$/.test(url) : url.startsWith("content://");
}

/** Returns undefined when the provider refuses access, which the first read then reports. */
function getReportedSize(file: File): number | undefined {
  try {
    return file.size;
  } catch {
    return undefined;
  }
}

function receiveFile(url: string): ExternalFile {
  const source = new File(url);
  const file = createExternalFile({
    uri: url,
    // A content URI's last segment can be a document id such as "primary:Download/notes.pdf".
    name: source.name.replace(/^.*[/:]/, ""),
    reportedSize: getReportedSize(source),
    isAppCopy: Platform.OS === "ios",
  });
  // The sending app can withdraw its grant while a prompt delays the import.
  if ((file.size ?? 0) <= MAX_EARLY_COPY_BYTES) file.startCopy();
  return file;
}

export function createDeviceIncomingFiles(): IncomingFiles {
  // URLs wait unread for a listener, because loading the stores clears the cache of copies.
  const waitingUrls = new Set<string>();
  let currentListener: ((file: ExternalFile) => void) | null = null;
  let lastInitialUrl: string | null = null;

  function deliverFiles(): void {
    if (!currentListener) return;
    for (const url of waitingUrls) currentListener(receiveFile(url));
    waitingUrls.clear();
  }

  function handleUrl(url: string | null): void {
    if (url !== null && isFileUrl(url)) waitingUrls.add(url);
    deliverFiles();
  }

  // Never removed: a file can also arrive while the app loads or shows an error screen.
  Linking.addEventListener("url", ({ url }) => handleUrl(url));

  return {
    subscribe(listener) {
      currentListener = listener;
      // Android can start a new activity, with a new initial URL, in a process that is running.
      void Linking.getInitialURL().then((url) => {
        const isNewUrl = url !== lastInitialUrl;
        lastInitialUrl = url;
        handleUrl(isNewUrl ? url : null);
      });
      return () => {
        currentListener = null;
      };
    },
  };
}
