/** Returns a stand-in for a TurboModule's event property, with an `emit` method for the test. */
export function createNativeEvent<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  function addListener(listener: (payload: Payload) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  return Object.assign(addListener, {
    emit: (payload: Payload) => listeners.forEach(listener => listener(payload)),
  });
}
