import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of process.env, and Node reads TZ from the real one only.
const realEnvironment = runInThisContext("process.env");
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone) {
  realEnvironment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
