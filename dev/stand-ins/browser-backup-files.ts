import type { BackupFiles } from "@/lib/services";

/** Stands in for the share sheet with a download, and for the document picker with a file input. */
export const browserBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    link.download = fileName;
    link.click();
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  },
};
