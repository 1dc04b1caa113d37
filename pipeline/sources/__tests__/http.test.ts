import * as v from 'valibot';
import { getJson, getText } from '../http';
import { json, outsideWith } from './support';

const inTurn = (...answers) => outsideWith(() => (answers.length > 1 ? answers.shift() : answers[0]));
const slowDown = after => ({ status: 429, headers: after && { 'retry-after': after } });

test('backs off on a passing fault, or waits as long as it is asked to', async () => {
  const outside = await inTurn(slowDown(), { status: 522 }, slowDown('0.007'), { body: 'at last' });
  const timers = jest.spyOn(globalThis, 'setTimeout');
  expect(await getText({ ...outside, firstRetryMs: 2 }, outside.origin)).toBe('at last');
  expect(timers.mock.calls.map(([, ms]) => ms).filter(ms => ms < 1000)).toEqual([2, 4, 7]);
  timers.mockRestore();
});

test('gives up on a 429 that never ends', async () => {
  const outside = await inTurn(slowDown());
  await expect(getText(outside, outside.origin)).rejects.toThrow('HTTP 429');
  expect(outside.requests).toHaveLength(6);
});

test('gives up at its deadline on an answer that stalls half-way', async () => {
  const timeIsUp = new AbortController();
  const outside = await outsideWith(() => {
    setTimeout(() => timeIsUp.abort(), 50);
    return { headers: { 'content-length': '100' }, body: 'half' };
  });
  await expect(getText({ ...outside, deadline: timeIsUp.signal }, outside.origin)).rejects.toThrow('used up');
});

test('asks once, under its own name, and accepts a refusal', async () => {
  const outside = await inTurn({ status: 403 }, { body: 'second try' });
  await expect(getText(outside, outside.origin)).rejects.toThrow(`${outside.origin}: HTTP 403.`);
  expect(outside.requests).toMatchObject([{ headers: { 'user-agent': 'sambung-pipeline' } }]);
});

test('refuses a huge answer', async () => {
  const outside = await inTurn({ body: ' '.repeat(31e6) });
  await expect(getText(outside, outside.origin)).rejects.toThrow('the answer is over 30 MB');
});

test.each([
  [{ body: '<html>\nDown for repairs' }, /is not as expected at its top: Invalid JSON.*\.$/],
  [json({ data: [1, 'two'] }), /is not as expected at data\.1/],
])('says in one line how an answer differs: %j', async (answer, message) => {
  const outside = await inTurn(answer);
  await expect(getJson(outside, outside.origin, v.object({ data: v.array(v.number()) }))).rejects.toThrow(
    message,
  );
});
