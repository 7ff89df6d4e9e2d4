import { forEachTimeSliced } from '../../src/scheduling/forEachTimeSliced';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('lets a pending timer run once a time slice is used up', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  const iteration = forEachTimeSliced(['first', 'second', 'third'], (item) => {
    events.push(item);
    jest.setSystemTime(Date.now() + 3);
  });
  await jest.runAllTimersAsync();
  await iteration;

  expect(events).toEqual(['first', 'second', 'timer', 'third']);
});
