.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 72px);
  height: 100%;
  padding-inline: 24px;
  background: var(--page);
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(860px, 100% - 32px);
  padding-inline: 10px;
  border-radius: 46px;
  background: #050807;
  box-shadow:
    0 0 0 2px #46524d,
    0 28px 60px -16px #04251d70;

  iframe {
    flex: 1;
    min-height: 0;
    border: 0;
    border-radius: 22px 22px 26px 26px;
  }
  &::after {
    width: 120px;
    height: 4px;
    margin: 9px auto;
    border-radius: 2px;
    background: #ffffffb0;
    content: '';
  }
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 36px;
  padding: 4px 26px 0;
  color: #ffffff;
  font-family: IBMPlexSansArabic-SemiBold;
  background: radial-gradient(circle at 50% 55%, #1b2733 4px, #11171a 5px 7px, transparent 8px);
  time {
    flex: 1;
  }
}

.panel {
  display: grid;
  flex: 0 1 680px;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  align-items: start;
  gap: 14px;
  box-sizing: border-box;
  max-height: 100%;
  padding-block: 16px;
  overflow-y: auto;

  header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 16px;
    margin-bottom: 8px;
    h1 {
      margin: 0;
      font: 30px/1.35 IBMPlexSansArabic-Bold;
    }
    p {
      margin: 0;
      color: var(--muted);
      font-size: 16px;
    }
  }

  progress {
    width: 100%;
    accent-color: var(--primary);
  }
}

.panel-column {
  display: grid;
  gap: 14px;
}

.tiles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.section .status-line {
  display: flex;
  gap: 10px;
  .glyph {
    margin-top: 2px;
    color: var(--primary);
  }
  &.warning,
  &.warning .glyph {
    color: var(--warning);
  }
}

.message {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--field);
  overflow-wrap: anywhere;
  summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    cursor: pointer;
  }
  code {
    flex: none;
    color: var(--primary);
    font: 18px/1.5 IBMPlexSansArabic-SemiBold;
    letter-spacing: 2px;
    user-select: all;
  }
  p {
    padding-top: 8px;
    white-space: pre-line;
  }
}

/* The window was narrowed after loading. */
@media (width < 820px) {
  .workbench,
  .phone {
    width: 100%;
    height: 100%;
    padding: 0;
  }
  .phone iframe {
    border-radius: 0;
  }
  .panel,
  .status-bar,
  .phone::after {
    display: none;
  }
}
