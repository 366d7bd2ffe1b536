import { listEtaChoices } from './etaChoices';

const ETA = '2027-01-09T18:00:00.000Z';
const listTimes = (now) => listEtaChoices(ETA, Date.parse(now)).map(({ eta }) => eta.slice(11, 16));

test('extensions count from an ETA that is ahead', () => {
  expect(listTimes('2027-01-09T17:00:00Z')).toEqual(['18:30', '19:00', '20:00']);
});

test('extensions count from now when the ETA has passed', () => {
  expect(listTimes('2027-01-09T19:09:30Z')).toEqual(['19:40', '20:10', '21:10']);
});
