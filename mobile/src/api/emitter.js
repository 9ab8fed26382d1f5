/** The smallest event emitter: `on` returns the function that stops listening. */
export function createEmitter() {
  const listeners = new Set();
  return {
    on(event, handler) {
      const listener = { event, handler };
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event, payload) {
      listeners.forEach(listener => listener.event === event && listener.handler(payload));
    },
  };
}
