import { distinctNames, memberSearch, sortByName } from './memberNames';

const hana = { id: 'hana', name: '김하나', phone: '+82 10-1234-5678' };
const yamada = { id: 'yamada', name: '山田 花子', reading: 'ヤマダ ハナコ', phone: '090-8765-4321' };
const watanabe = { id: 'watanabe', name: '安部', reading: 'わたなべ' };
const search = memberSearch([hana, yamada, watanabe]);

test.each(['하나', 'ㄱㅎㄴ', '김ㅎ', '김한', '김 하나', '010-1234', '５６７８'])('%s finds 김하나', (query) => {
  expect(search(query)).toEqual([hana]);
});

test.each(['やまだ', 'ヤマダ', 'ﾔﾏﾀﾞ', '山田花', '+81 90 8765'])('%s finds 山田', (query) => {
  expect(search(query)).toEqual([yamada]);
});

test('members sort by their reading', () => {
  expect(sortByName([watanabe, yamada], 'ja')).toEqual([yamada, watanabe]);
});

test('only namesakes show the end of their phone number', () => {
  const labels = distinctNames([hana, { ...hana, id: 'other', phone: '010-0000-1111' }, yamada]);
  expect([...labels.values()]).toEqual(['김하나 (5678)', '김하나 (1111)', '山田 花子']);
});
