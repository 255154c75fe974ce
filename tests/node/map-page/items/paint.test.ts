const WORKER = "👷🏽‍♀️";

test("a label that is too wide is cut between emoji", () => {
  const context = {
    measureText: (text: string) => ({ width: 7 * text.length }),
  };
  Object.assign(globalThis, {
    OffscreenCanvas: class {
      getContext = () => context;
    },
    self: { devicePixelRatio: 2 },
  });
  const { fitLabel } = jest.requireActual<
    typeof import("../../../../map-page/items/paint")
  >("../../../../map-page/items/paint");
  for (const start of ["a", "ab", "abc"]) {
    const { text } = fitLabel(start + WORKER.repeat(7));
    expect(text).toContain(WORKER);
    expect(text.replaceAll(WORKER, "")).toBe(`${start}…`);
  }
});
