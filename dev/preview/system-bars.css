/* A phone's scroll bars take no width, and it draws no focus ring. */
* {
  outline: none;
  scrollbar-width: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  padding: 10px 0 8px;
  pointer-events: none;
}

.camera-cutout {
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

.home-indicator {
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #14162b;
}

.system-bars.dark .home-indicator {
  background: #f1f2fa;
}
