import { createRoot } from 'react-dom/client';

/** Larger than every phone in either orientation. */
const FRAME_MEDIA_QUERY = '(min-width: 760px) and (min-height: 500px)';

async function startPreview(): Promise<void> {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with id="root"');
  }
  const root = createRoot(container);
  if (window === window.top && matchMedia(FRAME_MEDIA_QUERY).matches) {
    const { renderFrame } = await import('dev/frame/renderFrame');
    renderFrame(root);
  } else {
    const { renderApp } = await import('dev/renderApp');
    await renderApp(root);
  }
}

void startPreview();
