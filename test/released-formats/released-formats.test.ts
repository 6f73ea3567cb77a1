import { readFileSync } from "node:fs";

import { readBackupFile } from "@/storage/backup-file";

import { createFakeServices } from "../fake-services";
import { MemoryStorage } from "../memory-storage";
import { StoreHarness } from "../store-harness";
import storedValues from "./storage-1.json";

// Release 1.0.0 wrote both files from the same data. Never regenerate them.
const BACKUP_TEXT = readFileSync(require.resolve("./backup-1.json"), "utf8");
const EXPECTED_DATA = JSON.parse(BACKUP_TEXT).data;

test("storage format 1 opens whole", async () => {
  const harness = new StoreHarness();
  harness.services = createFakeServices({
    storage: new MemoryStorage(new Map(Object.entries(storedValues))),
  });

  await harness.restart();

  expect((await harness.readBackup()).data).toMatchObject(EXPECTED_DATA);
});

test("backup format 1 is read whole", async () => {
  const { backup } = await readBackupFile({
    byteCount: BACKUP_TEXT.length,
    readText: async () => BACKUP_TEXT,
  });

  expect(backup.data).toMatchObject(EXPECTED_DATA);
});
