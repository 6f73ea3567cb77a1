import { formatFares, parseFares } from "./local-fares";

const NO_FARES = { departmentCode: "11", amounts: {}, times: {} };
const FARES = { ...NO_FARES, amounts: { rateA: 108 }, times: { nightStart: 1170 } };

test.each(["2,16", "2.16", "2,16 €", " 2,16\u00a0€ ", "2€16", "2,16 €/km", "2,16 euros", "2,160"])(
  "%j is 216 cents",
  (text) => {
    expect(parseFares({ rateC: text }, NO_FARES).fares.amounts).toEqual({ rateC: 216 });
  },
);

test.each(["0", "-2", "216", "2,165", "deux", "2,1,6"])(
  "%j is refused as a kilometre rate",
  (text) => {
    expect(parseFares({ rateC: text }, NO_FARES).errors).toEqual({
      rateC: expect.stringContaining("prix"),
    });
  },
);

test.each([
  ["19", 1140],
  ["19h", 1140],
  ["19 H 30", 1170],
  ["7:00", 420],
  ["24h", 0],
  ["19 heures", 1140],
])("%j is minute %d", (text, expected) => {
  expect(parseFares({ nightStart: text }, NO_FARES).fares.times).toEqual({ nightStart: expected });
});

test.each(["25h", "24h30", "19h75", "soir"])("%j is refused as a time", (text) => {
  expect(parseFares({ nightStart: text }, NO_FARES).errors).toEqual({
    nightStart: expect.stringContaining("heure"),
  });
});

test("a night that ends when it starts is refused", () => {
  expect(parseFares({ nightStart: "19h", nightEnd: "19:00" }, NO_FARES).errors).toHaveProperty(
    "nightEnd",
  );
});

test("an invalid text keeps the saved figure", () => {
  expect(parseFares({ rateA: "108" }, FARES).fares.amounts).toEqual({ rateA: 108 });
});

test("a blank field clears the saved figure", () => {
  expect(parseFares({ rateA: " " }, FARES).fares.amounts).toEqual({});
});

test("formatted fares parse back to the same figures", () => {
  expect(parseFares(formatFares(FARES), NO_FARES).fares).toEqual(FARES);
});
