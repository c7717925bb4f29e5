export const NEWS_TITLE = 'Night ferries return to the northern islands';

export const NEWS_BODY = `<article>
<svg viewBox="0 0 346 170" role="img" aria-label="A ferry at dusk">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#24406a"/><stop offset="1" stop-color="#ec8f5a"/></linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#173650"/><stop offset="1" stop-color="#0b1c2c"/></linearGradient>
  <rect width="346" height="108" fill="url(#sky)"/><circle cx="250" cy="104" r="17" fill="#ffd9a0"/>
  <path d="M0 108V88l28-12 30 16 26-6 40 22z" fill="#2b3350"/>
  <rect y="107" width="346" height="63" fill="url(#sea)"/>
  <path d="M232 114h36M238 122h24M244 130h12" stroke="#f0a672" stroke-width="2" stroke-linecap="round"/>
  <path d="M124 116h78l-10 12h-62zM136 106h48v10h-48zM146 99h9v7h-9z" fill="#070f1a"/>
  <path d="M141 111h40" stroke="#ffd9a0" stroke-width="2.5" stroke-dasharray="3 4"/>
</svg>
<p>The news was chalked on the harbour wall by breakfast. A boat will sail overnight again for the
first time in nine years, which is welcome news for anyone with a job on the mainland.</p>
<p>Every berth for the opening week has gone. The skipper expects flat water, a local news crew at
the rail and most of the village waiting under the <a href="https://wiki.example/lighthouse">lighthouse</a>.</p>
<p>January will be the harder examination. When the wind backs to the north, the small day boats
can be tied up for a week, and the shop runs out of milk by the third morning.</p>
<h2>A heavier ship</h2>
<p>The vessel on the route was built for Baltic winters. She is slower than the one she replaces,
but she carries forty cars, two freight trailers and a hundred and twenty sleepers, and her
stabilisers let her leave port in weather that used to cancel everything.</p>
<p>Engineers spent the autumn fitting batteries beneath the car deck. They will take her in and out
of harbour without the diesels, so that the houses along the quay can sleep through a departure
at eleven and an arrival before six.</p>
<h2>What changes ashore</h2>
<p>Crab landed in the afternoon can now reach the city market by opening time, a full day sooner
than before. The surgery plans to book hospital appointments around the crossing, sparing patients
two nights in a hotel, and the school hopes to enter a football league at last.</p>
<p>Not everybody is cheering. Guest house owners near the mainland terminal expect to lose trade,
and the council has promised its subsidy for only three years. Passenger numbers will be published
each quarter, and the first report is due at Easter.</p>
<p>For now the mood is bright. The bakery will open at five on sailing days, the bus has been
retimed to meet the ramp, and somebody has already repainted the waiting room.</p>
</article>
<h2>More to read</h2>
<nav>
  <a href="https://files.example/timetable.pdf">Winter timetable (PDF)</a>
  <a href="https://recipes.example/ten-minute-noodles">Ten-minute noodles</a>
  <a href="https://trains.example/sleeper-trains" target="_blank">Sleeper trains (new window)</a>
  <a href="https://desktop.example/">Tide tables</a>
  <a href="http://old.example/">The harbour archive</a>
  <a href="https://files.example/">Maps and files</a>
  <a href="mailto:desk@news.example">Write to the editor</a>
</nav>`;
