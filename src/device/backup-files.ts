import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { BackupFiles } from "@/lib/services";

export const deviceBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    // The file stays in the cache, because an Android app can read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async pickFile() {
    // Any type is accepted, because messaging apps relabel JSON attachments.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
