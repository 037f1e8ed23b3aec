import { captureException, init } from '@sentry/react-native';
import { scrubCrashReport } from '../../utils/scrub-crash-report';

/** Starts Sentry if there is a `dsn`. Without one, reports are dropped. */
export function createCrashReporter(dsn) {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs record request addresses, and native crashes do not pass through `beforeSend`.
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashReport,
      // These would send requests or hold timers without a crash, in the background too.
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      sendClientReports: false,
    });
  }
  return { captureException: (error) => void captureException(error) };
}
