import { screen } from "@testing-library/react-native";

import {
  getButton,
  launchOnboardedApp,
  pressButtons,
  pressElement,
  restartApp,
  typeText,
} from "../app-harness";

let services;

function openFares() {
  return pressButtons("Fiches", "Mes tarifs locaux");
}

beforeEach(async () => {
  services = await launchOnboardedApp({}, ({ actions }) =>
    actions.setScope({ track: "TAXI", departmentCode: "974" }),
  );
  await openFares();
});

test("the drill needs at least one figure", () => {
  expect(getButton("S’entraîner sur ces tarifs")).toBeDisabled();
});

test("a typed figure is there after a restart", async () => {
  await typeText("Tarif C, par km", "2.16 €");

  await restartApp(services);
  await openFares();

  expect(screen.getByLabelText("Tarif C, par km")).toHaveDisplayValue("2,16");
});

test("an impossible figure gets a message instead of a drill", async () => {
  await typeText("Tarif C, par km", "216");

  await pressButtons("S’entraîner sur ces tarifs");

  expect(screen.getByText("Ce prix doit être compris entre 0,30 € et 8,00 €.")).toBeVisible();
});

test("the valid prefix of an impossible figure is not kept", async () => {
  for (const text of ["2", "21", "216"]) await typeText("Tarif C, par km", text);

  await pressButtons("Retour", "Quitter", "Mes tarifs locaux");

  expect(screen.getByLabelText("Tarif C, par km")).toHaveDisplayValue("");
});

test("the drill writes nothing to storage", async () => {
  await typeText("Prise en charge", "3");
  const valuesBefore = new Map(services.storage.values);

  await pressButtons("S’entraîner sur ces tarifs");
  await pressElement("checkbox", "3,00 €");
  await pressButtons("Valider", "Suivant");

  expect(screen.getByText("1 bonne réponse sur 1")).toBeVisible();
  expect(services.storage.values).toEqual(valuesBefore);
});
