import {parseAmount} from '@ledger/amounts';

test.each([
  '3000',
  '3,000',
  '¥3000',
  '￥3,000',
  '\\3,000',
  '３０００',
  '３，０００円',
  ' 3000 ',
  '3 000',
  '03000',
])('reads %j as 3000', text => {
  expect(parseAmount(text)).toEqual({amount: 3000});
});

test('reads blank text as 0', () => {
  expect(parseAmount(' ')).toEqual({amount: 0});
});

test('accepts the maximum', () => {
  expect(parseAmount('99,999,999')).toEqual({amount: 99_999_999});
});

test.each([
  ['100,000,000', 'tooLarge'],
  ['1.5', 'decimal'],
  ['3.000', 'decimal'],
  ['-1', 'negative'],
  ['−¥300', 'negative'],
  ['▲300', 'negative'],
  ['1e3', 'notNumber'],
  ['0x10', 'notNumber'],
  ['30,00', 'notNumber'],
  ['about 2000', 'notNumber'],
])('rejects %j as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({error});
});
