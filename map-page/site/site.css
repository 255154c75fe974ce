.site-pane {
  height: 100%;
  will-change: transform;
}

.site-svg {
  position: absolute;
  width: 100%;
  height: 100%;
  overflow: visible;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.line {
  stroke: currentColor;
  stroke-width: 3;
}

.line-casing {
  stroke: var(--casing);
  stroke-width: 6;
}

.extension,
.hair {
  stroke: currentColor;
  stroke-width: 2;
}

.hair {
  color: #fff;
}

.extension-casing,
.hair-casing {
  stroke: var(--casing);
  stroke-width: 4.5;
}

.wedge {
  fill: currentColor;
  stroke: currentColor;
  stroke-width: 1.25;
}

.wedge-casing {
  stroke: var(--casing);
  stroke-opacity: 0.55;
  stroke-width: 3;
}

.pin-casing {
  stroke: var(--casing);
  stroke-opacity: 0.6;
  stroke-width: 4;
}

.hub {
  fill: #fff;
  stroke: var(--casing);
  stroke-width: 1.5;
}

.antenna circle {
  fill: currentColor;
  stroke: var(--casing);
  stroke-width: 2;
}

.antenna text {
  fill: var(--casing);
  font-size: 12px;
  font-weight: 700;
  text-anchor: middle;
}

.tie {
  stroke-dasharray: 0 6;
}

.accuracy {
  fill: #1a73e8;
  fill-opacity: 0.16;
  stroke: #4c9aff;
  stroke-width: 1.5;
}

.fix {
  fill: #1a73e8;
  stroke: #fff;
  stroke-width: 3;
}

.fix-casing {
  fill: var(--casing);
  fill-opacity: 0.6;
}

.label,
.handle,
.scale {
  position: absolute;
  top: 0;
  left: 0;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: center;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
  will-change: transform;
}

.label {
  contain: strict;
  border: 1.5px solid;
  border-radius: 7px;
  background: var(--casing);
  font-size: 14px;
  font-weight: 700;
}

.label.selected {
  border-color: var(--casing);
  background: currentColor;
}

.label.selected span {
  color: var(--casing);
}

.handle {
  contain: strict;
  border-radius: 50%;
}

.handle::after {
  content: "";
  width: 14px;
  height: 14px;
  border: 5px solid #fff;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 2px var(--casing);
}

.handle.dragged {
  border: 2px solid currentColor;
  background: rgb(255 255 255 / 25%);
}

.scale {
  contain: layout paint;
  height: 24px;
  gap: 4px;
  padding: 0 8px;
  border-radius: 7px;
  background: rgb(17 17 17 / 85%);
  color: #fff;
  fill: #fff;
  font-size: 12px;
  font-weight: 500;
}

.scale-bar {
  box-sizing: border-box;
  height: 7px;
  margin: 0 2px 0 8px;
  border: solid #fff;
  border-width: 0 1.5px 2px;
}
