export interface Viewer {
  setAdmitted(isAdmitted: boolean): void;
}

/** The listeners of an edge worker who ask for video. The first to ask get it, and lose it last. */
export class ViewerQueue {
  /** How many of the first viewers get video. */
  admittedCount = 0;

  readonly #viewers: Viewer[] = [];
  #limit = 0;

  add(viewer: Viewer): void {
    this.#viewers.push(viewer);
    this.setLimit(this.#limit);
    if (this.admittedCount < this.#viewers.length) {
      viewer.setAdmitted(false);
    }
  }

  /** The next `setLimit` admits a successor. At the end of a share, that one is about to leave too. */
  remove(viewer: Viewer): void {
    const index = this.#viewers.indexOf(viewer);
    this.#viewers.splice(index, 1);
    if (index < this.admittedCount) {
      this.admittedCount -= 1;
    }
  }

  setLimit(limit: number): void {
    const previousCount = this.admittedCount;
    const count = Math.min(limit, this.#viewers.length);
    this.#limit = limit;
    this.admittedCount = count;
    this.#viewers.slice(previousCount, count).forEach(viewer => viewer.setAdmitted(true));
    this.#viewers.slice(count, previousCount).forEach(viewer => viewer.setAdmitted(false));
  }
}
