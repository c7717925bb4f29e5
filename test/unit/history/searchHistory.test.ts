import { searchHistory } from 'src/domain/history/searchHistory';
import { launchHistory } from 'test/unit/history/launchHistory';

async function countMatches(title: string, query: string) {
  const app = await launchHistory();
  app.visitUrl('https://www.example.com/Menu', title);
  return searchHistory(app.getState().entries, query).length;
}

test.each([
  ['Café Zürich', 'CAFE zurich'],
  ['Cafe', 'café'],
  ['Cafe\u0301 noir', 'café noir'],
  ['Straße in Łódź', 'strasse lodz'],
  ['İstanbul', 'istanbul'],
  ['Ёлка', 'елка'],
  ['ΚΑΙΡΌΣ', 'καιροσ'],
  ['東京の天気', '天気'],
  ['What’s new', "what's"],
  ['Spring offers', 'offers  spring '],
  ['C++ (draft)', 'c++ (d'],
  ['Lunch', 'example.com/menu'],
  ['Lunch', 'https://www.example.com'],
  ['Lunch', ' '],
])('the title %j matches the query %j', async (title, query) => {
  expect(await countMatches(title, query)).toBe(1);
});

test.each([
  ['Spring offers', 'spring sale'],
  ['Spring offers', 's.*g'],
  ['Lunch', 'ttps'],
])('the title %j does not match the query %j', async (title, query) => {
  expect(await countMatches(title, query)).toBe(0);
});
