.frame {
  --surface: light-dark(#fff, #151c2c);
  --caption: light-dark(#4b5563, #a9b1bf);
  --accent: light-dark(#1d4ed8, #7fb0ff);
  --tint: light-dark(#e6edfd, #172a52);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(28px, 4vw, 64px);
  min-height: 0;
  background: radial-gradient(
    circle at 50% 30%,
    light-dark(#d5e1fb, #17264a),
    light-dark(#eceff4, #070a13) 70%
  );
  color: light-dark(#111827, #fafafa);
  color-scheme: light dark;
  font:
    13px/20px Poppins-Regular,
    sans-serif;
}

.panel {
  display: grid;
  flex: 0 1 290px;
  gap: 16px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 20px 8px;
  overflow: auto;

  img {
    width: 48px;
    border-radius: 12px;
  }
  h1 {
    margin: 4px 0;
    font: 32px/40px Poppins-Bold;
  }
  h2 {
    margin: 0 0 6px;
    color: var(--caption);
    font: 11px/16px Poppins-SemiBold;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  p,
  small {
    display: block;
    margin: 0;
    color: var(--caption);
    font-family: Poppins-Regular;
  }
  button {
    border: 0;
    background: none;
    color: inherit;
    font: 13px/20px Poppins-Medium;
    cursor: pointer;
  }
  button:hover {
    background: var(--tint);
    color: var(--accent);
  }
}

.segments,
.addresses {
  padding: 4px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 12px #0f172a12;
}

.segments {
  display: flex;

  button {
    flex: 1;
    padding: 6px 0;
    border-radius: 16px;
  }
  button[aria-pressed='true'] {
    background: #2563eb;
    color: #fff;
  }
}

.addresses button {
  display: block;
  width: 100%;
  padding: 7px 14px;
  border-radius: 16px;
  text-align: left;
}

.phone-slot {
  flex: none;
}

.phone {
  position: relative;
  overflow: hidden;
  background: #000;
  box-shadow:
    0 0 0 10px #0b0d12,
    0 0 0 13px #4b5263,
    0 30px 70px 10px #0f172a59;
  transform-origin: 0 0;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
  > div {
    position: absolute;
    pointer-events: none;
  }
}

/* The difference blend keeps these legible over every theme and page. */
.status-bar,
.home-indicator {
  color: #fff;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 9% auto 12%;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 15px Poppins-SemiBold;
}

.camera-island {
  top: 12px;
  left: calc(50% - 60px);
  width: 120px;
  height: 34px;
  border-radius: 17px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
