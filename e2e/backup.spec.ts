import { readFile } from "node:fs/promises";

import { expect, test } from "./fixtures";

async function exportTypicalHistory(app) {
  await app.openScenario("typical history");
  const estimate = await app.getButton(/^Note estimée/).textContent();
  await app.openTab("Réglages");
  await app.pressButton(/^Sauvegarde/);
  return {
    mark: /\d+,\d/.exec(estimate)[0],
    text: await readFile(await app.exportBackup(), "utf8"),
  };
}

test("a backup saved again with a byte order mark and CRLF restores on a new phone", async ({
  app,
}) => {
  const { mark, text } = await exportTypicalHistory(app);
  await app.openScenario("fresh install");

  await app.pressButton("J’ai déjà une sauvegarde");
  await app.pickBackup(Buffer.from(`\uFEFF${text}\r\n`));
  await app.pressButton("Restaurer");

  await expect(app.getButton(/^Note estimée/)).toContainText(mark);
});

test("a truncated backup changes nothing", async ({ app }) => {
  const { mark, text } = await exportTypicalHistory(app);

  await app.pickBackup(Buffer.from(text.slice(0, 5000)));
  await expect(app.getText("Cette sauvegarde est incomplète")).toBeVisible();
  await app.restartScenario();

  await expect(app.getButton(/^Note estimée/)).toContainText(mark);
});
