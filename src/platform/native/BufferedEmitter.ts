/** An event emitter that keeps its events until the first listener is added. */
export class BufferedEmitter<Event> {
  private readonly listeners: ((event: Event) => void)[] = [];
  private readonly bufferedEvents: Event[] = [];

  addListener(listener: (event: Event) => void): void {
    this.listeners.push(listener);
    this.bufferedEvents.splice(0).forEach(event => listener(event));
  }

  emit(event: Event): void {
    if (this.listeners.length === 0) {
      this.bufferedEvents.push(event);
    }
    this.listeners.forEach(listener => listener(event));
  }
}
