.glyph {
  flex: none;
  font: 18px/1 Lucide;
}

.notice {
  flex: 1;
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 32px;
  background: var(--card);
  font-size: 16px;
  text-align: center;
}

.section {
  display: grid;
  gap: 10px;
  padding: 16px 18px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);

  h2 {
    margin: 0;
    font: 15px/1.5 IBMPlexSansArabic-SemiBold;
  }
  p {
    margin: 0;
    color: var(--muted);
  }
}

.action {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--field);
  color: var(--text);
  font: 14px/1.4 IBMPlexSansArabic-Medium;
  cursor: pointer;

  &:hover {
    border-color: var(--primary);
  }
  &:active {
    opacity: 0.8;
  }
  &.tile {
    flex-direction: column;
    padding: 12px 4px 10px;
    font-size: 13px;
  }
  &.primary,
  &[aria-pressed='true'] {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }
}

.control {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 32px;
  cursor: pointer;

  .glyph {
    color: var(--muted);
  }
  input,
  select {
    margin: 0;
    margin-inline-start: auto;
    cursor: pointer;
  }
  select {
    width: 124px;
    height: 34px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--field);
    color: inherit;
    font: inherit;
  }
  input {
    display: flex;
    width: 40px;
    padding: 3px;
    border-radius: 12px;
    appearance: none;
    background: #7f8d88;
    &::before {
      width: 18px;
      height: 18px;
      border-radius: 50%;
      background: var(--card);
      content: '';
    }
    &:checked {
      justify-content: end;
      background: var(--primary);
    }
  }
}

.notice img,
.panel img,
.system-banner img {
  border-radius: 23%;
}
