import { createClock } from './clock';

jest.useFakeTimers();

it('calls a listener once a second', () => {
  const listener = jest.fn();
  createClock().subscribe(listener);

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});

it('does not call a listener that has unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createClock().subscribe(listener);

  unsubscribe();
  jest.advanceTimersByTime(3000);

  expect(listener).not.toHaveBeenCalled();
});
