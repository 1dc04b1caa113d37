import * as v from 'valibot';
import { getJson, getText } from '../http';
import { json, outsideWith } from './support';

const inTurn = (...answers) => outsideWith(() => (answers.length > 1 ? answers.shift() : answers[0]));
const slowDown = after => ({ status: 429, headers: after && { 'retry-after': after } });

test('backs off on 429, for at least as long as it is asked to', async () => {
  const outside = await inTurn(
    slowDown(),
    slowDown(),
    slowDown('30'),
    slowDown('Mon, 11 Jan 2027 23:01:00 GMT'),
    { body: 'at last' },
  );
  expect(await getText(outside, outside.origin)).toBe('at last');
  expect(outside.waits).toEqual([2000, 4000, 30_000, 60_000]);
});

test.each([
  ['never ends', slowDown(), 6],
  ['asks for an hour', slowDown('3600'), 1],
])('gives up on a 429 that %s', async (_, answer, requests) => {
  const outside = await inTurn(answer);
  await expect(getText(outside, outside.origin)).rejects.toThrow('HTTP 429');
  expect(outside.requests).toHaveLength(requests);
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
