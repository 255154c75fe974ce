.contour-labels {
  position: absolute;
  z-index: 1;
  transform-origin: 0 0;
  will-change: transform;
  font-size: 11px;
  font-weight: 600;
}

.contour-label {
  position: absolute;
  border-radius: 4px;
  text-align: center;
  white-space: nowrap;
}
