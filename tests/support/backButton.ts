import { BackHandler } from 'react-native';

let handlers: (() => boolean | null | undefined)[] = [];

/** Replaces BackHandler with Android's behaviour on both presets: the newest handler runs first. */
export function setUpBackButton() {
  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
  });
}

export function pressBack() {
  handlers.some((handler) => handler());
}
