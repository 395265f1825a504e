import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import type { FilePicker } from "../types";
import { createExternalFile } from "./createExternalFile";

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Android's picker would copy the whole file before its size can be checked.
      const isAppCopy = Platform.OS === "ios";
      // A type filter would disable FB2 and MOBI files, which have no dependable MIME type.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: isAppCopy });
      const asset = assets?.[0];
      if (!asset) return null;
      const { uri, name, size } = asset;
      return createExternalFile({ uri, name, reportedSize: size, isAppCopy });
    },
  };
}
