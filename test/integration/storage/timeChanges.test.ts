import { runInThisContext } from 'node:vm';

import { findListSummary } from '../../../src/database/lists';
import { getItemCountByDate } from '../../../src/database/progress';
import { getAccess } from '../../../src/database/sessions';
import { insertAnimalList, selectPair } from '../../support/sampleData';
import { startTapSession } from '../../support/tapSession';
import { createTestDevice } from '../../support/testDevice';

// Jest gives each test file a copy of `process.env`. Only the original changes the time zone.
const nodeEnvironment = runInThisContext('process.env');
const INITIAL_TIME_ZONE = nodeEnvironment.TZ;

let device;
let listId;
let session;

afterEach(() => {
  nodeEnvironment.TZ = INITIAL_TIME_ZONE;
});

const advanceClockTo = (time) => device.timer.advanceTime(Date.parse(time) - device.timer.getCurrentTime().getTime());
const getDueAt = async (a) => (await selectPair(device.database, a)).dueAt;
const countDueReviews = async (time) => (await findListSummary(device.database, listId, new Date(time))).dueReviewCount;

async function countSessionsToday() {
  return (await getAccess(device.database, device.timer.getCurrentTime())).sessionsStartedToday;
}

/** Starts a session at `time` and answers its first item, "Hund". The next item is "Katze". */
async function beginSessionAt(time) {
  device = await createTestDevice();
  listId = await insertAnimalList(device.database);
  await advanceClockTo(time);
  session = await startTapSession(device, listId);
  await session.answerCorrectly();
}

describe('a session across midnight', () => {
  beforeEach(async () => {
    await beginSessionAt('2027-03-10T23:59:00+01:00');
    await advanceClockTo('2027-03-11T00:01:00+01:00');
    await session.answerCorrectly();
  });

  test("uses none of the new day's free sessions", async () => {
    expect(await countSessionsToday()).toBe(0);
  });

  test('counts as practice on the date of its start', async () => {
    expect(await getItemCountByDate(device.database)).toEqual({ '2027-03-10': 2 });
  });

  test('makes only the pair from before midnight due on the new day', async () => {
    expect(await countDueReviews('2027-03-11T08:00:00+01:00')).toBe(1);
  });
});

describe('a session across the start of daylight saving time', () => {
  beforeEach(async () => {
    await beginSessionAt('2027-03-27T23:30:00+01:00');
    await advanceClockTo('2027-03-28T03:01:00+02:00');
    await session.answerCorrectly();
  });

  test('keeps a late review on the next date, which has 23 hours', async () => {
    expect(await countDueReviews('2027-03-28T08:00:00+02:00')).toBe(1);
  });

  test('schedules a pair after the change for the same local time', async () => {
    expect(await getDueAt('Katze')).toBe('2027-03-29T01:01:00.000Z');
  });
});

describe('a session across the end of daylight saving time', () => {
  beforeEach(async () => {
    await beginSessionAt('2027-10-31T00:30:00+02:00');
    await advanceClockTo('2027-10-31T02:01:00+01:00');
    await session.answerCorrectly();
  });

  test('makes no pair due again on the same date, which has 25 hours', async () => {
    expect(await countDueReviews('2027-10-31T23:59:00+01:00')).toBe(0);
  });

  test('stays counted for that date', async () => {
    expect(await countSessionsToday()).toBe(1);
  });
});

describe.each([
  ['Asia/Manila', '2027-03-10T20:00:00+01:00', '2027-03-11T19:00:01.000Z'],
  ['America/Los_Angeles', '2027-03-10T08:30:00+01:00', '2027-03-11T07:30:01.000Z'],
])('a change during a session to %s, which has another date,', (timeZone, startTime, expectedDueAt) => {
  beforeEach(async () => {
    await beginSessionAt(startTime);
    nodeEnvironment.TZ = timeZone;
    await session.answerCorrectly();
  });

  test('moves no practice day', async () => {
    expect(await getItemCountByDate(device.database)).toEqual({ '2027-03-10': 2 });
  });

  test('keeps the interval at one day', async () => {
    expect(await getDueAt('Katze')).toBe(expectedDueAt);
  });

  test('counts the free sessions of the new local date', async () => {
    expect(await countSessionsToday()).toBe(0);
  });

  test('keeps the count of the first date for a change back', async () => {
    nodeEnvironment.TZ = INITIAL_TIME_ZONE;

    expect(await countSessionsToday()).toBe(1);
  });
});
