.imagery {
  /* The provider's own z-indexes must not rise above the overlays. */
  isolation: isolate;
  pointer-events: none;
}

.imagery.hidden {
  visibility: hidden;
  /* A descendant can undo visibility, but not opacity. */
  opacity: 0;
}

.imagery-pane {
  position: absolute;
  will-change: transform;
}
