import { expect, it } from 'vitest';

import { addAirtime, getAirtime, getRemainingAirtimeMs } from './airtime.js';

const berlinUser = {
  tier: 'free',
  timeZone: 'Europe/Berlin',
  airtimeTodayMs: 29 * 60_000,
  airtimeDate: '2027-03-27',
  airtimeResetsAt: new Date('2027-03-27T23:00:00Z'),
};

it('subtracts the used airtime from the free limit', () => {
  expect(getRemainingAirtimeMs(berlinUser, new Date('2027-03-27T22:59:59Z'))).toBe(60_000);
});

it('does not limit a paid tier', () => {
  expect(
    getRemainingAirtimeMs({ ...berlinUser, tier: 'pro' }, new Date('2027-03-27T12:00:00Z')),
  ).toBe(Infinity);
});

it('resets at local midnight, also on a 23-hour day', () => {
  expect(getAirtime(berlinUser, new Date('2027-03-27T23:00:00Z'))).toEqual({
    airtimeTodayMs: 0,
    airtimeDate: '2027-03-28',
    airtimeResetsAt: new Date('2027-03-28T22:00:00Z'),
  });
});

it('does not reset on a change to a zone where it is already tomorrow', () => {
  const airtime = getAirtime(
    { ...berlinUser, timeZone: 'Asia/Tokyo' },
    new Date('2027-03-27T20:00:00Z'),
  );

  expect(airtime.airtimeTodayMs).toBe(berlinUser.airtimeTodayMs);
});

it('does not reset twice in an hour after a change to a zone further west', () => {
  const airtime = getAirtime({ ...berlinUser, timeZone: 'UTC' }, new Date('2027-03-27T23:00:00Z'));

  expect(airtime.airtimeResetsAt).toEqual(new Date('2027-03-29T00:00:00Z'));
});

it('accumulates milliseconds', () => {
  const airtime = addAirtime(
    berlinUser,
    new Date('2027-03-27T12:00:00.000Z'),
    new Date('2027-03-27T12:00:00.350Z'),
  );

  expect(airtime.airtimeTodayMs).toBe(berlinUser.airtimeTodayMs + 350);
});

it('counts only the part after midnight of a turn that spans it', () => {
  const airtime = addAirtime(
    berlinUser,
    new Date('2027-03-27T22:59:50Z'),
    new Date('2027-03-27T23:00:05Z'),
  );

  expect(airtime).toMatchObject({ airtimeTodayMs: 5000, airtimeDate: '2027-03-28' });
});
