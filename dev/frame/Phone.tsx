import { getSafeAreaInsets } from 'dev/getSafeAreaInsets';
import { useSyncExternalStore, type ReactElement } from 'react';

const HEIGHTS_BY_WIDTH = { 320: 568, 375: 667, 390: 844, 440: 956 };
/** The bezel and the margin above and below it. */
const VERTICAL_CLEARANCE = 56;

export type PhoneWidth = keyof typeof HEIGHTS_BY_WIDTH;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function Phone({ width, appUrl }: { width: PhoneWidth; appUrl: string }): ReactElement {
  const height = HEIGHTS_BY_WIDTH[width];
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const scale = Math.min(1, windowHeight / (height + VERTICAL_CLEARANCE));
  const insets = getSafeAreaInsets(width, height);
  const hasHomeIndicator = insets.bottom > 0;

  return (
    <div className="phone-slot" style={{ width: width * scale, height: height * scale }}>
      <div
        className="phone"
        style={{ width, height, scale, borderRadius: hasHomeIndicator ? 52 : 12 }}
      >
        <iframe title="Pollex" src={appUrl} />
        <div className="status-bar" style={{ height: insets.top }} aria-hidden>
          <span>9:41</span>
          <svg width="52" height="13" fill="currentColor">
            <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 1h3v11h-3zM50 4h2v5h-2z" />
            <rect x="26" y="1" width="23" height="11" rx="3.5" />
          </svg>
        </div>
        {hasHomeIndicator && <div className="camera-island" />}
        {hasHomeIndicator && <div className="home-indicator" />}
      </div>
    </div>
  );
}
