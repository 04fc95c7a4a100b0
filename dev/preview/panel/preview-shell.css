.shell {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  overflow: auto;
  padding: 16px;
  background: #dfe1ec;
  color: #14162b;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.shell iframe {
  flex: none;
  border: 10px solid #14162b;
  border-radius: 56px;
  /* Without its own render surface, an animated layer can escape the rounded corners. */
  filter: opacity(1);
  background: #14162b;
}

.panel {
  box-sizing: border-box;
  width: 360px;
  max-height: 864px;
  overflow-y: auto;
  padding: 20px;
  border-radius: 24px;
  background: #fff;
}

.panel time {
  display: block;
  font-size: 30px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.panel p {
  margin: 0;
  color: #5a5f78;
}

.panel h2 {
  margin: 16px 0 6px;
  color: #5a5f78;
  font-size: 13px;
}

.panel section > div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel button,
.panel select {
  height: 30px;
  padding: 0 12px;
  border: 0;
  border-radius: 15px;
  background: #eceef6;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel select {
  width: 100%;
}

.panel button:hover {
  background: #e4e5fd;
}

.panel button:active,
.panel button[aria-pressed='true'] {
  background: #4144d6;
  color: #fff;
}

.panel button:disabled {
  opacity: 0.45;
  pointer-events: none;
}

.panel ul {
  margin: 0;
  padding-left: 16px;
  overflow-wrap: anywhere;
}

@media (max-width: 859px) {
  .shell {
    padding: 0;
  }

  .shell iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
