import { createBackButton } from './backButton';

function createFakeBackHandler() {
  const handlers = new Set();
  return {
    addEventListener(_eventName, handler) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
    pressBack: () => ({ isDefaultPrevented: [...handlers].some(handler => handler()) }),
  };
}

it('calls the listener when Back is pressed', () => {
  const backHandler = createFakeBackHandler();
  const listener = jest.fn();
  createBackButton(backHandler).intercept(listener);

  backHandler.pressBack();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('prevents the default action while intercepting', () => {
  const backHandler = createFakeBackHandler();

  createBackButton(backHandler).intercept(jest.fn());

  expect(backHandler.pressBack().isDefaultPrevented).toBe(true);
});

it('restores the default action after unsubscribing', () => {
  const backHandler = createFakeBackHandler();
  const unsubscribe = createBackButton(backHandler).intercept(jest.fn());

  unsubscribe();

  expect(backHandler.pressBack().isDefaultPrevented).toBe(false);
});
