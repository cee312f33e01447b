import { EventEmitter } from 'node:events';

const events = new EventEmitter().setMaxListeners(0);

const AppState = {
  addEventListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  currentState: 'active',
  isAvailable: true,
};

export const appState = {
  /** Android's `blur` and `focus`, which come with a system prompt or the notification drawer. */
  emit: (name: 'blur' | 'focus') => events.emit(name),
  reset() {
    AppState.currentState = 'active';
  },
  set(state: 'active' | 'background' | 'inactive') {
    AppState.currentState = state;
    events.emit('change', state);
  },
};

export default AppState;
