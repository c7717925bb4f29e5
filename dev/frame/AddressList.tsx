import type { ReactElement } from 'react';

const SAMPLE_ADDRESSES = [
  { url: 'https://news.example/night-ferries', description: 'An article to read and search' },
  { url: 'https://wiki.example/lighthouse', description: 'Links and a search form' },
  { url: 'https://desktop.example/', description: 'A wide page to zoom' },
  { url: 'https://files.example/', description: 'Files to download' },
  { url: 'http://old.example/', description: 'Not secure' },
  { url: 'https://slow.example/', description: 'Takes three seconds' },
  { url: 'https://redirect.example/', description: 'Leads somewhere else' },
  { url: 'https://unknown.example/', description: 'No such site' },
  { url: 'https://timeout.example/', description: 'Never answers' },
  { url: 'https://certificate.example/', description: 'Untrusted certificate' },
];

export function AddressList({ onSelect }: { onSelect: (url: string) => void }): ReactElement {
  return (
    <section className="panel" aria-label="Sample addresses">
      <div>
        <h2>Type or click an address</h2>
        <div className="addresses">
          {SAMPLE_ADDRESSES.map(({ url, description }) => (
            <button key={url} onClick={() => onSelect(url)}>
              {url.replace(/^https:\/\/|\/[^/]*$/g, '')}
              <small>{description}</small>
            </button>
          ))}
        </div>
      </div>
      <p>Real addresses work too. Ad blocking, haptics and iCloud need an iPhone.</p>
    </section>
  );
}
