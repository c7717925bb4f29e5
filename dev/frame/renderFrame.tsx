import { AddressList } from 'dev/frame/AddressList';
import 'dev/frame/frame.css';
import { Phone, type PhoneWidth } from 'dev/frame/Phone';
import { SegmentedControl } from 'dev/frame/SegmentedControl';
import { formatPreviewOptions, parsePreviewOptions, type PreviewOptions } from 'dev/previewOptions';
import { FILE_CACHE_NAME } from 'dev/services/createCacheFileSystem';
import { useState } from 'react';
import type { Root } from 'react-dom/client';

const LOGO_URL = new URL('../../assets/logo.svg', import.meta.url).href;

function PreviewFrame() {
  const [options, setOptions] = useState(() => parsePreviewOptions(location.search));
  const [launchCount, setLaunchCount] = useState(0);
  const [phoneWidth, setPhoneWidth] = useState<PhoneWidth>(390);

  /** `url` and `hand` apply to one launch, so that they do not override later choices in the app. */
  function relaunchApp(changes: Partial<PreviewOptions>): void {
    const { url, hand, ...lastingOptions } = options;
    const nextOptions = { ...lastingOptions, ...changes };
    const query = formatPreviewOptions({ ...nextOptions, url: undefined, hand: undefined });
    history.replaceState(null, '', query);
    setOptions(nextOptions);
    setLaunchCount(count => count + 1);
  }

  async function replaceData(data: PreviewOptions['data']): Promise<void> {
    await caches.delete(FILE_CACHE_NAME);
    localStorage.clear();
    relaunchApp({ data });
  }

  return (
    <main className="frame">
      <section className="panel" aria-label="Preview switches">
        <header>
          <img src={LOGO_URL} alt="" />
          <h1>Pollex</h1>
          <p>The web, under your thumb. Click, hold or drag the blue button.</p>
        </header>
        <SegmentedControl
          label="Replace all data with"
          value={options.data}
          choices={[
            ['empty', 'Empty'],
            ['sample', 'Sample'],
            ['extreme', 'Extreme'],
            ['large', 'Large'],
          ]}
          onSelect={data => void replaceData(data)}
        />
        <SegmentedControl
          label="Screen width"
          value={phoneWidth}
          choices={[
            [320, '320'],
            [375, '375'],
            [390, '390'],
            [440, '440'],
          ]}
          onSelect={setPhoneWidth}
        />
        <SegmentedControl
          label="Text size"
          value={options.textScale}
          choices={[
            [1, '100%'],
            [1.353, '135%'],
            [2.143, '214%'],
            [3.571, '357%'],
          ]}
          onSelect={textScale => relaunchApp({ textScale })}
        />
        <SegmentedControl
          label="Network"
          value={options.offline}
          choices={[
            [false, 'Online'],
            [true, 'Offline'],
          ]}
          onSelect={offline => relaunchApp({ offline })}
        />
        <SegmentedControl
          label="iCloud"
          value={options.icloud}
          choices={[
            ['available', 'Ready'],
            ['unavailable', 'None'],
            ['failing', 'Failing'],
            ['full', 'Full'],
          ]}
          onSelect={icloud => relaunchApp({ icloud })}
        />
        <SegmentedControl
          label="Button hand"
          value={options.hand}
          choices={[
            ['left', 'Left'],
            ['right', 'Right'],
          ]}
          onSelect={hand => relaunchApp({ hand })}
        />
      </section>
      <Phone key={launchCount} width={phoneWidth} appUrl={formatPreviewOptions(options)} />
      <AddressList onSelect={url => relaunchApp({ url })} />
    </main>
  );
}

export function renderFrame(root: Root): void {
  root.render(<PreviewFrame />);
}
