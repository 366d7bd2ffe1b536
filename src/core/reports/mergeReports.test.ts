import { mergeReaderFields, mergeResponse } from './mergeReports';

const REPORT = { confirms: 0, flags: 0, isOwn: false, ownVote: null };

test.each([{ isOwn: true }, { ownVote: 'flag' }])('a live update keeps %j', (readerFields) => {
  const merged = mergeReaderFields({ ...REPORT, confirms: 2 }, { ...REPORT, ...readerFields });
  expect(merged).toMatchObject({ confirms: 2, ...readerFields });
});

test('a late response keeps the counts of a later vote', () => {
  const merged = mergeResponse(
    { ...REPORT, confirms: 2 },
    { ...REPORT, confirms: 1, ownVote: 'confirm' },
  );
  expect(merged).toMatchObject({ confirms: 2, ownVote: 'confirm' });
});

test.each([REPORT, undefined])('a response replaces the cached copy %j', (cached) => {
  const response = { ...REPORT, flags: 1, ownVote: 'flag' };
  expect(mergeResponse(cached, response)).toEqual(response);
});
