import {
  filterMentionCandidates,
  findEditEnd,
  findMentionQuery,
  listHighlightedNames,
  resolveMentions,
} from './mentions';
import { addDirectionMarks, isRightToLeft, splitIntoSegments } from './textSegments';

const members = [
  'Zoë Ann Lee',
  'Мария',
  '李明',
  'Ann',
  'Ann Marie',
  'C++ (Ops)',
  'Yıldız',
  'Łucja',
].map(displayName => ({ id: `id of ${displayName}`, displayName }));

const listNames = users => users.map(user => user.displayName);
const listHighlights = (text, names) =>
  splitIntoSegments(text, listHighlightedNames(text, names))
    .filter(segment => segment.isMention)
    .map(segment => segment.text);

it.each([
  ['@zoe a', ['Zoë Ann Lee']],
  ['Hi @lee', ['Zoë Ann Lee']],
  ['@ма', ['Мария']],
  ['你好＠李', ['李明']],
  ['@明', ['李明']],
  ['@YILDIZ', ['Yıldız']],
  ['@lucja', ['Łucja']],
  ['@Мария ', []],
  ['mail@ann', []],
  ['meet @ ann', []],
])('offers the right members for "%s"', (text, expectedNames) => {
  const mention = findMentionQuery(text, text.length);

  expect(mention ? listNames(filterMentionCandidates(members, mention.query)) : []).toEqual(
    expectedNames,
  );
});

it.each([
  ['@Ann Marie, hi', ['Ann Marie']],
  ['@ann and @Ann', ['Ann']],
  ['@李明你好', ['李明']],
  ['@C++ (Ops)', ['C++ (Ops)']],
  ['@YILDIZ and ＠lucja’s van', ['Yıldız', 'Łucja']],
  ['@Annabel', []],
])('resolves the mentions in "%s"', (text, expectedNames) => {
  expect(listNames(resolveMentions(text, [], members))).toEqual(expectedNames);
});

it('mentions the picked one of two members with the same name', () => {
  const pickedUser = { id: 'second Ann', displayName: 'Ann' };

  expect(resolveMentions('@Ann', [pickedUser], [...members, pickedUser])).toEqual([pickedUser]);
});

it('drops a picked mention whose text was deleted', () => {
  expect(resolveMentions('Hello', [members[0]], members)).toEqual([]);
});

it('splits text into mentions, links and plain text', () => {
  expect(splitIntoSegments('@Ann see example.com/@Ann.', ['Ann'])).toEqual([
    { text: '@Ann', isMention: true },
    { text: ' see ' },
    { text: 'example.com/@Ann', url: 'https://example.com/@Ann' },
    { text: '.' },
  ]);
});

it('highlights a mention of a user who was renamed since', () => {
  expect(listHighlights('Thanks @May, see you', ['Maya Chen'])).toEqual(['@May']);
});

it('highlights no @word if several could be the former name', () => {
  expect(listHighlights('Thanks @May, see you @noon', ['Maya Chen'])).toEqual([]);
});

it('finds the former name beside a mention by the current name', () => {
  expect(listHighlights('@Ann and @May', ['Ann', 'Maya Chen'])).toEqual(['@Ann', '@May']);
});

it('highlights no other @word beside a mention by the current name', () => {
  expect(listHighlights('@Ann see you @noon', ['Ann'])).toEqual(['@Ann']);
});

it('does not link a local file', () => {
  expect(splitIntoSegments('file:///data/app', [])).toEqual([{ text: 'file:///data/app' }]);
});

it.each([
  ['@', '@李', 2],
  ['Hi @ there', 'Hi @ма there', 6],
  ['@An', '@Ann', 4],
  ['@Ann, hi', '@An, hi', 3],
])('finds the cursor after "%s" becomes "%s"', (previousText, text, expectedIndex) => {
  expect(findEditEnd(previousText, text)).toBe(expectedIndex);
});

it.each([
  ['18:00 نلتقي عند Gate B', true],
  ['שלום', true],
  ['The sign says خروج', false],
  ['@Host نلتقي عند Door B الآن', true],
  ['https://example.com שלום', true],
  ['@ليلى meet at Door B', false],
  ['@ليلى', true],
  ['Выход خروج', false],
  ['👍', false],
])('reports %j as right-to-left: %s', (text, expected) => {
  expect(isRightToLeft(splitIntoSegments(text, ['Host', 'ليلى']))).toBe(expected);
});

it('isolates a mention at the start of right-to-left text', () => {
  const segments = addDirectionMarks(splitIntoSegments('@Host الآن', ['Host']));

  expect(segments.map(({ text }) => text).join('')).toBe('\u200f\u2068@Host\u2069 الآن');
});

it.each([
  ['地图在https://example.com/map，三点见', 'https://example.com/map'],
  ['地図はexample.com/mapです', 'example.com/map'],
  ['「https://example.com/map」。', 'https://example.com/map'],
  ['https://example.com/map에서 봐요', 'https://example.com/map'],
  ['https://example.com/map، شكرا', 'https://example.com/map'],
  ['«https://example.com/map»👍', 'https://example.com/map'],
  ['见https://example.com/wiki/北京。', 'https://example.com/wiki/北京'],
  ['https://ja.wikipedia.org/wiki/JR東日本', 'https://ja.wikipedia.org/wiki/JR東日本'],
  ['见https://example.com/wiki/卡拉OK机。', 'https://example.com/wiki/卡拉OK机'],
  ['https://example.com/資料v2.pdf', 'https://example.com/資料v2.pdf'],
  ['https://example.com/wiki/Tokyoです', 'https://example.com/wiki/Tokyo'],
  ['https://example.com/map三点见', 'https://example.com/map'],
  ['https://bücher.example/Köln–Bonn', 'https://bücher.example/Köln–Bonn'],
])('finds the link in "%s"', (text, expectedLink) => {
  const links = splitIntoSegments(text, []).filter(segment => segment.url);

  expect(links.map(link => link.text)).toEqual([expectedLink]);
});
