import type { IframePageEngine } from 'dev/pageView/createIframePageEngine';
import { useEffect, useRef, useState, type ComponentType, type CSSProperties } from 'react';
import type { PageViewProps } from 'src/services/pageEngine';

/** The iframe scrolls vertically; this container scrolls a zoomed page horizontally. */
const CONTAINER_STYLE: CSSProperties = {
  position: 'relative',
  flex: 1,
  overflow: 'auto hidden',
  background: 'white',
  colorScheme: 'light',
};

export function createIframePageView(engine: IframePageEngine): ComponentType<PageViewProps> {
  return function IframePageView(props) {
    const containerRef = useRef<HTMLDivElement>(null);
    const [initialProps] = useState(props);
    useEffect(
      () =>
        containerRef.current ? engine.mountPage(containerRef.current, initialProps) : undefined,
      [initialProps],
    );
    return <div ref={containerRef} data-tab-id={props.tabId} style={CONTAINER_STYLE} />;
  };
}
