html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-text-size-adjust: 100%;
}

body {
  --rule: #b4babf;
  background: #cfd3d7;
  font-family: -apple-system, Roboto, Arial, sans-serif;
}

body.dark {
  --rule: #4d5257;
  background: #3a3f43;
}

/* Each layer stacks by itself, and only the top one takes touches. */
.layer {
  position: absolute;
  inset: 0;
  overflow: hidden;
  contain: strict;
}

.overlays {
  pointer-events: none;
}

/* Overlays end above the imagery's logo, copyright and links. */
.imagery:not(.hidden) ~ .overlays {
  bottom: var(--credits);
}

.leaflet-container {
  cursor: grab;
  outline: none;
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
}

.tile-pane {
  position: absolute;
  left: 0;
  top: 0;
  transform-origin: 0 0;
  will-change: transform;
  pointer-events: none;
}

.dark .world {
  filter: brightness(0.42);
}

.grid {
  width: calc(100% + var(--cell));
  height: calc(100% + var(--cell));
  background:
    linear-gradient(var(--rule) 1px, transparent 0),
    linear-gradient(90deg, var(--rule) 1px, transparent 0);
  background-size: var(--cell) var(--cell);
  transform-origin: 0 0;
  will-change: transform;
}
