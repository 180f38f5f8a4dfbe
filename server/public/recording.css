audio {
  width: 100%;
}

.date {
  font-size: 0.8125rem;
}

.waveform {
  width: 100%;
  height: 4rem;
}

.waveform path {
  stroke: var(--primary);
  stroke-width: 3;
  stroke-linecap: round;
  vector-effect: non-scaling-stroke;
}

.summary {
  white-space: pre-line;
}

.chapter {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  min-height: 3rem;
  padding: 0.6rem 0;
  color: inherit;
  text-decoration: none;
}

.chapter + .chapter {
  border-top: 1px solid var(--outline);
}

.speaker {
  font-weight: 800;
}

.time {
  flex: none;
  padding: 0.2rem 0.6rem;
  border-radius: 999px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.8rem;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  text-decoration: none;
}

.languages {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.languages a {
  padding: 0.65rem 1.1rem;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--surface);
  color: var(--on-surface-variant);
  font-size: 0.9rem;
  font-weight: 800;
  text-decoration: none;
  text-transform: capitalize;
}

.languages a[aria-current='true'] {
  border-color: var(--primary);
  background: var(--primary-container);
  color: var(--primary);
}
