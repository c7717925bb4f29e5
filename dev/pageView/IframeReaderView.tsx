import { useEffect, useRef, useState, type ReactElement } from 'react';
import { parseWebUrl } from 'src/domain/address/parseUrl';
import type { ReaderViewProps } from 'src/services/pageEngine';

/** The sandbox runs no script, so sharing the origin only lets the preview observe link presses. */
export function IframeReaderView({ html, onLinkPress }: ReaderViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    const page = iframeRef.current?.contentDocument;
    const controller = new AbortController();
    page?.querySelectorAll('a').forEach(link => {
      const handleClick = (event: MouseEvent) => {
        event.preventDefault();
        if (parseWebUrl(link.href)) {
          onLinkPress(link.href);
        }
      };
      link.addEventListener('click', handleClick, { signal: controller.signal });
    });
    return () => controller.abort();
  }, [loadCount, onLinkPress]);

  return (
    <iframe
      ref={iframeRef}
      title="Reader"
      sandbox="allow-same-origin"
      srcDoc={html}
      style={{ flex: 1, width: '100%', border: 0 }}
      onLoad={() => setLoadCount(count => count + 1)}
    />
  );
}
