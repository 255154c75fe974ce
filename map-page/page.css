html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-user-select: none;
  user-select: none;
}

.layer {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.layer.leaflet-container {
  background: none;
}
