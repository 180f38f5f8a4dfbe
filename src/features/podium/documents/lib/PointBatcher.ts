import type { PagePoint } from '../../../../api/generated';

/** Collects the points of one touch, and passes them on at most once per `intervalMs`. */
export class PointBatcher {
  private points: PagePoint[] = [];
  private offset = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** `offset` is the number of points in the earlier batches. */
  constructor(
    private readonly intervalMs: number,
    private readonly onBatch: (points: PagePoint[], offset: number) => void,
  ) {}

  addPoint(point: PagePoint): void {
    this.points.push(point);
    this.timer ??= setTimeout(() => this.flush(), this.intervalMs);
  }

  flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const points = this.points.splice(0);
    if (points.length > 0) {
      this.onBatch(points, this.offset);
      this.offset += points.length;
    }
  }
}
