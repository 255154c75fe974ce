import { toRadians } from "../geo/angles";

/** Up and magnetic north in device axes, from a DOM orientation: turns about z, x and y, in that order. */
export function poseFromAngles(alpha: number, beta: number, gamma: number) {
  const [sinA, cosA] = [Math.sin(toRadians(alpha)), Math.cos(toRadians(alpha))];
  const [sinB, cosB] = [Math.sin(toRadians(beta)), Math.cos(toRadians(beta))];
  const [sinG, cosG] = [Math.sin(toRadians(gamma)), Math.cos(toRadians(gamma))];
  return {
    up: { x: -cosB * sinG, y: sinB, z: cosB * cosG },
    north: {
      x: sinA * cosG + cosA * sinB * sinG,
      y: cosA * cosB,
      z: sinA * sinG - cosA * sinB * cosG,
    },
  };
}
