import * as fc from "fast-check";
import { fits, nearestFit } from "../../../../map-page/geometry/rects";

const area = { x: 0, y: 0, width: 40, height: 40 };
const rect = fc.record({
  x: fc.integer({ min: -10, max: 45 }),
  y: fc.integer({ min: -10, max: 45 }),
  width: fc.integer({ min: 1, max: 30 }),
  height: fc.integer({ min: 1, max: 30 }),
});

test("nearestFit moves no further than a search of every place does", () => {
  fc.assert(
    fc.property(rect, fc.array(rect, { maxLength: 6 }), (wanted, taken) => {
      const space = { area, taken };
      const moveTo = ({ x, y }: { x: number; y: number }) =>
        Math.hypot(x - wanted.x, y - wanted.y);
      let shortest = Infinity;
      for (let x = 0; x < area.width; x++)
        for (let y = 0; y < area.height; y++)
          if (fits({ ...wanted, x, y }, space))
            shortest = Math.min(shortest, moveTo({ x, y }));

      const found = nearestFit(wanted, space);
      expect(
        found && fits(found, space) ? moveTo(found) : Infinity,
      ).toBeCloseTo(shortest);
    }),
  );
});
