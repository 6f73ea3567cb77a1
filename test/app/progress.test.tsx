import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTimers, launchOnboardedApp, pressButtons, pressElement } from "../app-harness";
import { createPaper, DAY_MS } from "../factories";

async function openProgress(examScores) {
  await launchOnboardedApp({}, async (harness) => {
    harness.answerQuestions(harness.startPractice("C"), 5, () => 0);
    for (const score of examScores) {
      harness.services.clock.now += 40 * DAY_MS;
      await harness.completeExam(() => score);
    }
  });
  await pressElement("tab", "Progression");
  for (const chart of screen.getAllByTestId("chart"))
    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
  await advanceTimers();
}

test("without a mock exam, the line chart gives way to an invitation", async () => {
  await openProgress([]);

  expect(screen.getByText(/Terminez un examen complet/)).toBeVisible();
});

test.each([
  [[1], "20,00"],
  [[0, 0], "0,00 ; 0,00"],
  [[0, 1], "0,00 ; 20,00"],
])("the chart of scores %j plots %s, oldest first", async (scores, expected) => {
  await openProgress(scores);

  expect(screen.getByLabelText(`Moyennes des examens blancs : ${expected}`)).toBeVisible();
});

test.each([[[]], [[1]], [[0, 0]]])(
  "the charts of scores %j have finite coordinates",
  async (scores) => {
    await openProgress(scores);

    const shapes = screen.UNSAFE_root.findAll(({ type }) => /^RNSVG(Path|Rect|Circle)$/.test(type));
    const coordinates = shapes.flatMap(({ props }) => [
      props.d,
      props.x,
      props.y,
      props.cx,
      props.cy,
      props.height,
    ]);
    expect(shapes.length).toBeGreaterThan(6);
    expect(coordinates.join()).not.toMatch(/NaN|Infinity/);
  },
);

test("tapping a subject opens its practice in Points faibles mode", async () => {
  await openProgress([]);

  await pressButtons("Sécurité routière, 0 %");

  expect(screen.getByRole("radio", { name: "Sécurité routière" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Points faibles" })).toBeChecked();
});

test("a passerelle stays out of the chart", async () => {
  await launchOnboardedApp({}, async (harness) => {
    await harness.actions.startMockExam("BRIDGE", [
      createPaper({ subjectId: "F" }),
      createPaper({ subjectId: "G" }),
    ]);
    await harness.completeExam();
  });

  await pressElement("tab", "Progression");

  expect(screen.getByText("Passerelle VTC")).toBeVisible();
  expect(screen.getByText(/Terminez un examen complet/)).toBeVisible();
});
