import { createRotationCheck } from "../../../../utils/heading/rotationCheck";

test("a screen that may be locked sideways has no rotation while gravity contradicts it", () => {
  const check = createRotationCheck(true);
  check.announce(90);
  const rotations = [-1, -1, 0, 1, 1].map((x, timeS) =>
    check.rotationAt({ x, y: 0, z: 0.5 }, timeS, true),
  );
  expect(rotations).toEqual([90, null, null, null, 90]);
});
