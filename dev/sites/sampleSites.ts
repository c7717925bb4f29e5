import type { SiteIdentity } from 'dev/sites/renderPage';

export interface SampleSite extends SiteIdentity {
  /** Page titles by path. Every other path has the site's name as its title. */
  titles?: Record<string, string>;
  summary: string;
}

export const LONG_HOST =
  'bank.example.com.account.sign-in.verify.customer-services.regional-office.long-host.example';

export const SAMPLE_SITES: Record<string, SampleSite> = {
  'news.example': { name: 'The Coast Report', color: '#0f766e', summary: '' },
  'files.example': { name: 'Maps and files', color: '#1d4ed8', summary: '' },
  'desktop.example': { name: 'Tide tables', color: '#0e7490', summary: '' },
  'old.example': {
    name: 'The harbour archive',
    color: '#78350f',
    summary: 'This archive went online in 1998 and has never had a certificate.',
  },
  'slow.example': {
    name: 'Slow post',
    color: '#4d7c0f',
    summary: 'This page takes three seconds to answer, which leaves time to press Stop.',
  },
  'wiki.example': {
    name: 'Wiki',
    color: '#475569',
    titles: {
      '/lighthouse': 'Lighthouse',
      '/lighthouse-history': 'A short history of the lighthouse',
      '/newfoundland': 'Newfoundland',
    },
    summary: 'A small encyclopaedia of coasts, the lights that mark them and those who kept them.',
  },
  'recipes.example': {
    name: 'Recipes',
    color: '#c2410c',
    titles: { '/ten-minute-noodles': 'Ten-minute noodles', '/bread': 'Bread without kneading' },
    summary: 'Suppers for one pan and a small galley, with nothing that needs weighing twice.',
  },
  'music.example': {
    name: 'Music',
    color: '#7c3aed',
    titles: { '/new': 'New this week' },
    summary: 'Fiddles, harmoniums and one very loud brass band, chosen every Friday.',
  },
  'trains.example': {
    name: 'Trains',
    color: '#0369a1',
    titles: { '/sleeper-trains': 'Sleeper trains, ranked' },
    summary: 'We rate each line by its pillows, its breakfast and the view at seven.',
  },
  'garden.example': {
    name: 'Garden',
    color: '#15803d',
    titles: { '/january': 'What to plant in January' },
    summary: 'Garlic, broad beans and other things that forgive a salty wind.',
  },
  'books.example': {
    name: 'Books',
    color: '#be185d',
    titles: { '/gifts': 'Birthday gift ideas' },
    summary: 'Short novels for short crossings, and long ones for when the boat is late.',
  },
  'atlas.example': {
    name: 'Atlas',
    color: '#b45309',
    titles: { '/northern-islands': 'Northern islands' },
    summary: 'Sixty islands, nineteen of them inhabited, drawn at low water.',
  },
  [LONG_HOST]: {
    name: 'A very long host',
    color: '#b91c1c',
    summary: 'The end of this address is the part that says whose site it is.',
  },
};
