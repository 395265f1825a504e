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
  let isInitialUrlHandled = false;

  return {
    subscribe(listener) {
      let isSubscribed = true;
      function handleUrl(url: string | null): void {
        if (url !== null && isFileUrl(url)) listener(receiveFile(url));
      }
      const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
      void Linking.getInitialURL().then((url) => {
        if (!isSubscribed || isInitialUrlHandled) return;
        isInitialUrlHandled = true;
        handleUrl(url);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
