.map,
.map .map-canvas {
  position: absolute;
  inset: 0;
}

.map canvas {
  outline: none;
}

.map-attribution {
  position: absolute;
  left: 16px;
  margin-bottom: 6px;
  padding: 1px 7px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--surface) 72%, transparent);
  color: var(--muted);
  font-size: 10px;
  pointer-events: none;
}
