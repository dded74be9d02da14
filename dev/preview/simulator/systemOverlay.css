/* react-native-web's Modal has z-index 9999. */
.system-screen,
.system-banners {
  position: fixed;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.system-screen {
  inset: 0;
  gap: 16px;
  padding: 24px 16px;
  background: var(--page);
  h1 {
    margin: 0;
    font: 24px/1.5 IBMPlexSansArabic-Bold;
  }
}

.lock-screen {
  align-items: center;
  justify-content: space-between;
  padding: 22vh 0 56px;
  background: linear-gradient(#0b6b57, #04251d);
  color: #ffffff;
  time {
    font: 76px/1 IBMPlexSansArabic-Medium;
  }
}

.system-banners {
  inset: 8px 8px auto;
}

.system-banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 10px;
  padding-inline: 16px 10px;
  border-radius: 22px;
  background: #262b2a;
  box-shadow: 0 8px 24px #00000040;
  color: #ffffff;

  button {
    min-width: 44px;
    min-height: 44px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  strong {
    display: block;
    font: 15px/1.5 IBMPlexSansArabic-SemiBold;
  }
  .glyph {
    display: block;
  }
  .content {
    flex: 1;
    overflow-wrap: anywhere;
    text-align: start;
  }
  .end-call {
    border-radius: 50%;
    background: #d92d3a;
  }
}
