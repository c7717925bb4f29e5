import type { Article } from 'src/domain/reader/article';

export const ARTICLE: Article = {
  url: 'https://news.example/ferries',
  host: 'news.example',
  title: 'Night ferries return',
  byline: 'Isla Munro',
  siteName: 'The Coast Report',
  language: 'en-GB',
  direction: 'auto',
  html: '<p>The news reached the harbour before the first boat did.</p>',
  wordCount: 920,
};

export const READER_OPTIONS = {
  colors: {
    background: '#FFFFFF',
    text: '#111827',
    secondaryText: '#4B5563',
    link: '#1D4ED8',
    fill: '#EEF0F4',
  },
  isDark: false,
  textScale: 1,
  allowsImages: true,
};
