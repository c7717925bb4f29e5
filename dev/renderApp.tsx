import { installDragCapture } from 'dev/installDragCapture';
import { PhoneSafeAreaProvider } from 'dev/PhoneSafeAreaProvider';
import { formatPreviewOptions, parsePreviewOptions } from 'dev/previewOptions';
import { prepareStorage } from 'dev/sampleData/prepareStorage';
import { createPreviewServices } from 'dev/services/createPreviewServices';
import { suppressGhostClicks } from 'dev/suppressGhostClicks';
import type { Root } from 'react-dom/client';
import { App } from 'src/App';

export async function renderApp(root: Root): Promise<void> {
  const options = parsePreviewOptions(location.search);
  // Separate services keep the stores that write the sample data from hearing the app's events.
  await prepareStorage(createPreviewServices({ ...options, offline: false }), options);
  // A reload is a relaunch, which must not apply `url` and `hand` again.
  history.replaceState(
    null,
    '',
    formatPreviewOptions({ ...options, url: undefined, hand: undefined }),
  );
  // Text is measured once, so the fonts must be ready first, as they are on the phone.
  await Promise.all([...document.fonts].map(font => font.load()));
  installDragCapture();
  suppressGhostClicks();
  root.render(
    <PhoneSafeAreaProvider>
      <App services={createPreviewServices(options)} />
    </PhoneSafeAreaProvider>,
  );
}
