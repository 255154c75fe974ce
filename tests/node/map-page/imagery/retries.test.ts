import { RETRY_DELAYS_MS } from "../../../../map-page/imagery/timeouts";
import { createRetries } from "../../../../map-page/imagery/retries";

beforeEach(() => void jest.useFakeTimers());

function failForEver() {
  const waits: number[] = [];
  let since = Date.now();
  const retries = createRetries(() => {
    waits.push(Date.now() - since);
    since = Date.now();
    retries.schedule();
  });
  return { retries, waits };
}

test("waits longer each time and then gives up, however often the failure is seen", () => {
  const { retries, waits } = failForEver();
  retries.schedule();
  retries.schedule();
  jest.runAllTimers();
  expect(waits).toEqual(RETRY_DELAYS_MS);
});

test("starting over brings back the short waits", () => {
  const { retries, waits } = failForEver();
  retries.schedule();
  jest.runAllTimers();
  retries.startOver();
  retries.schedule();
  jest.runAllTimers();
  expect(waits).toEqual([...RETRY_DELAYS_MS, ...RETRY_DELAYS_MS]);
});
