.terrain-sheet,
.contour-labels {
  position: absolute;
  transform-origin: 0 0;
  will-change: transform;
}

.contour-labels {
  z-index: 1;
  font-size: 11px;
  font-weight: 600;
}

.contour-label {
  position: absolute;
  border-radius: 4px;
  text-align: center;
  white-space: nowrap;
}
