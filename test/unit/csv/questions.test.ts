import {listOpenQuestions, readCsv} from '../../support/csv';

describe.each([
  {
    name: 'a date with two readings',
    text: 'Date,Race type,Venue,Bought,Payout\n1/2/2026,Horse,Oi,500,0',
    questions: [{kind: 'dateOrder', exampleCell: '1/2/2026'}],
    answers: {dateOrder: 'monthFirst'},
    entries: [{date: '2026-01-02'}],
  },
  {
    name: 'an unrecognised amount column',
    text: 'Date,Race type,Venue,Spent,Payout\n2026/1/2,Horse,Oi,500,0',
    questions: [{kind: 'column', field: 'bought'}],
    answers: {columns: {bought: 3}},
    entries: [{bought: 500}],
  },
  {
    name: 'two payout columns',
    text: '日付,競技,場名,購入,払戻金,回収\n2026/1/2,競馬,大井,500,340,1700',
    questions: [{kind: 'column', field: 'payout'}],
    answers: {columns: {payout: 5}},
    entries: [{payout: 1700}],
  },
  {
    name: 'no race type',
    text: '日付,場名,購入,払戻\n2026/1/2,川崎,500,0',
    questions: [{kind: 'raceType'}],
    answers: {raceType: 'keirin'},
    entries: [{raceType: 'keirin', venueName: '川崎'}],
  },
  {
    name: 'no venue',
    text: '日付,競技,購入,払戻\n2026/1/2,競艇,500,0',
    questions: [{kind: 'venue'}],
    answers: {venueName: '戸田'},
    entries: [{raceType: 'boat', venueName: '戸田'}],
  },
  {
    name: 'no header',
    text: '2026/1/2,Oi,500,0\n2026/1/3,Oi,700,0',
    questions: [{field: 'date'}, {field: 'bought'}, {field: 'payout'}],
    answers: {columns: {date: 0, venue: 1, bought: 2, payout: 3}, raceType: 'horse'},
    entries: [{bought: 500}, {bought: 700}],
  },
])('a file with $name', ({text, questions, answers, entries}) => {
  test('raises a question', async () => {
    expect(await listOpenQuestions(text)).toMatchObject(questions);
  });

  test('is read as the answer says', async () => {
    expect((await readCsv(text, {answers})).entries).toMatchObject(entries);
  });
});

describe('race types that depend on the venue', () => {
  const text = '日付,場名,購入,払戻\n2026/1/2,中山競馬場,1,0\n2026/1/2,Toda,1,0\n2026/1/2,川崎,1,0';

  test('raise a question only for the ambiguous venue', async () => {
    expect(await listOpenQuestions(text, {raceType: 'byVenue'})).toMatchObject([
      {kind: 'venueRaceType', venueName: '川崎'},
    ]);
  });

  test('come from the real venues and the answer', async () => {
    const answers = {raceType: 'byVenue', raceTypesByVenue: new Map([['川崎', 'keirin']])};

    const {entries} = await readCsv(text, {answers});

    expect(entries.map(entry => entry.raceType)).toEqual(['horse', 'boat', 'keirin']);
  });
});
