import { screen } from "@testing-library/react-native";

import {
  launchOnboardedApp,
  pressButtons,
  pressElement,
  restartApp,
  typeText,
} from "../app-harness";

async function openBookmarks(questionId, note) {
  const services = await launchOnboardedApp({}, ({ actions }) =>
    actions.saveBookmark(questionId, note),
  );
  await pressElement("tab", "Favoris");
  return services;
}

test("a 500-character note with emoji, markdown and HTML stays text", async () => {
  const note = "😀 **gras** <b>balise</b> [lien](a) ".padEnd(500, "é");
  const services = await openBookmarks("a-1", "");
  await pressButtons("Ajouter une note");
  await typeText("Votre note", note);

  await restartApp(services);
  await pressElement("tab", "Favoris");

  expect(screen.getByText(note)).toBeVisible();
});

test("deleting a note keeps the bookmark", async () => {
  await openBookmarks("a-1", "À relire");

  await pressButtons("Modifier la note", "Effacer la note", "Terminé");

  expect(screen.queryByText("À relire")).toBeNull();
  expect(screen.getByText("Énoncé a-1")).toBeVisible();
});

test("the note of a question that left the bank stays readable", async () => {
  await openBookmarks("removed-topic-1", "À relire");

  expect(screen.getByText("À relire")).toBeVisible();
});

test("a reset with « Supprimer les favoris » empties the tab", async () => {
  await openBookmarks("a-1", "");
  await pressElement("tab", "Réglages");
  await pressButtons("Réinitialiser la progression");

  await pressElement("checkbox", "Supprimer les favoris");
  await pressButtons("Réinitialiser");
  await pressElement("tab", "Favoris");

  expect(screen.getByText("Aucune question enregistrée")).toBeVisible();
});

test("an erased note can be brought back before the sheet closes", async () => {
  await openBookmarks("a-1", "À relire");

  await pressButtons("Modifier la note", "Effacer la note", "Rétablir la note", "Terminé");

  expect(screen.getByText("À relire")).toBeVisible();
});
