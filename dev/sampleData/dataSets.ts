import { NEWS_TITLE } from 'dev/sites/newsArticle';
import { LONG_HOST, SAMPLE_SITES } from 'dev/sites/sampleSites';

const MINUTES_PER_DAY = 24 * 60;

export interface SamplePage {
  url: string;
  title: string;
  ageMinutes: number;
}

export interface DataSet {
  /** The last tab is active. */
  tabs: SamplePage[];
  favorites: SamplePage[];
  unreadItems: SamplePage[];
  readItems: SamplePage[];
  visits: SamplePage[];
  finishedFileNames: string[];
}

function createPage(address: string, ageMinutes = 0): SamplePage {
  const { href, hostname, pathname } = new URL(`https://${address}`);
  const site = SAMPLE_SITES[hostname];
  const title = pathname === '/night-ferries' ? NEWS_TITLE : site?.titles?.[pathname];
  return { url: href, title: title ?? site?.name ?? '', ageMinutes };
}

export function createSampleData(): DataSet {
  const news = createPage('news.example/night-ferries', 3);
  const lighthouse = createPage('wiki.example/lighthouse', 29);
  const noodles = createPage('recipes.example/ten-minute-noodles', 96);
  return {
    tabs: [lighthouse, noodles, news],
    favorites: ['news', 'wiki', 'recipes', 'music', 'trains', 'garden', 'books', 'atlas'].map(
      (name, index) => createPage(`${name}.example`, (index + 1) * MINUTES_PER_DAY),
    ),
    unreadItems: [
      createPage('trains.example/sleeper-trains', 40),
      createPage('garden.example/january', MINUTES_PER_DAY),
    ],
    readItems: [
      createPage('wiki.example/lighthouse-history', 6 * MINUTES_PER_DAY),
      createPage('recipes.example/bread', 13 * MINUTES_PER_DAY),
    ],
    visits: [
      news,
      lighthouse,
      { ...lighthouse, ageMinutes: 31 },
      { ...lighthouse, ageMinutes: 33 },
      noodles,
      createPage('trains.example/sleeper-trains', MINUTES_PER_DAY),
      createPage('music.example/new', MINUTES_PER_DAY + 35),
      createPage('atlas.example/northern-islands', MINUTES_PER_DAY + 80),
      createPage('wiki.example/newfoundland', 3 * MINUTES_PER_DAY),
      createPage('books.example/gifts', 9 * MINUTES_PER_DAY),
    ],
    finishedFileNames: ['timetable.pdf', 'timetable.pdf'],
  };
}

export function createExtremeData(): DataSet {
  const pages = [
    [
      'news.example/long',
      'Every harbour, pier, slipway and landing stage in the north, '.repeat(8),
    ],
    ['wiki.example/arabic', 'تعود العبّارات الليلية إلى الجزر الشمالية بعد تسع سنوات من التوقف'],
    ['wiki.example/hebrew', 'מעבורות הלילה חוזרות לאיים הצפוניים (2027)'],
    ['music.example/emoji', '👩‍👩‍👧‍👦🎻🌊 Songs for the crossing 🚢🌙⭐️🇫🇴🇮🇸🇳🇴'],
    ['recipes.example/japanese', '十分でできる港町の焼きそばと、冬の夜に作りたい温かいスープ'],
    ['books.example/unbroken', 'Unbroken'.repeat(20)],
    ['atlas.example/markup', '<b>Tags</b> & "quotes" stay text'],
    ['garden.example/untitled', ''],
    ['n\u0435ws.example/', 'A host with one Cyrillic letter'],
    [`${LONG_HOST}/${'section/'.repeat(30)}`, 'A very long host'],
  ].map(([address = '', title = ''], index) => ({ ...createPage(address, index * 500), title }));
  return {
    tabs: pages,
    favorites: pages,
    unreadItems: pages.slice(0, 5),
    readItems: pages.slice(5),
    visits: pages,
    finishedFileNames: [`${'winter timetable '.repeat(12)}.pdf`, 'جدول المواعيد.pdf', '🚢🌙.pdf'],
  };
}

export function createLargeData(): DataSet {
  const topics = createSampleData().visits;
  const createPages = (pageCount: number): SamplePage[] =>
    Array.from({ length: pageCount / topics.length }, (_, round) =>
      topics.map(({ url, title }, topicIndex) => {
        const index = round * topics.length + topicIndex;
        return { url: `${url}?n=${index}`, title: `${title} ${index}`, ageMinutes: index * 12 };
      }),
    ).flat();
  return {
    tabs: createPages(100),
    favorites: createPages(1000),
    unreadItems: createPages(200),
    readItems: [],
    visits: createPages(10_000),
    finishedFileNames: new Array<string>(30).fill('timetable.pdf'),
  };
}
