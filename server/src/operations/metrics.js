import { Counter, Histogram, Registry } from 'prom-client';

export function createMetrics() {
  const registry = new Registry();
  const requestDuration = new Histogram({
    name: 'kapualj_http_request_duration_seconds',
    help: 'Duration of the requests that the response cache did not answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers: [registry],
  });
  let uncollectedHitCount = 0;
  new Counter({
    name: 'kapualj_response_cache_hits_total',
    help: 'Requests answered from the response cache',
    registers: [registry],
    collect() {
      this.inc(uncollectedHitCount);
      uncollectedHitCount = 0;
    },
  });
  return {
    registry,
    recordCacheHit() {
      uncollectedHitCount += 1;
    },
    recordRequest: (labels, durationMs) => requestDuration.observe(labels, durationMs / 1000),
  };
}
