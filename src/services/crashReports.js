import * as Sentry from '@sentry/react-native';

// Matches identifiers such as "storageFull" or "auth/invalid-email", but no sentence or amount.
const ERROR_CODE_PATTERN = /^[A-Za-z][A-Za-z_/-]{0,63}$/;

function sanitizeFrame({ filename, function: functionName, lineno, colno, in_app }) {
  return { filename, function: functionName, lineno, colno, in_app };
}

// An error's message may contain plan data, so its `value` is omitted.
function sanitizeException({ type, mechanism, stacktrace }) {
  const frames = stacktrace?.frames ?? [];
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // The stack parser can mistake a line of a multi-line message for a frame, which then has no position.
    stacktrace: { frames: frames.filter((frame) => frame.lineno !== undefined).map(sanitizeFrame) },
  };
}

/** Builds the event from an allow-list, so that a field added by a later SDK version is dropped. */
function sanitizeEvent(event, { originalException }) {
  const errorCode = originalException?.code ?? '';
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version },
      device: { model: event.contexts?.device?.model },
    },
    tags: ERROR_CODE_PATTERN.test(errorCode) ? { errorCode } : {},
    exception: { values: event.exception?.values.map(sanitizeException) ?? [] },
  };
}

/** Reports errors to Sentry, or nowhere without a `dsn`. `transport` defaults to Sentry's own. */
export function createCrashReportService({ dsn, transport }) {
  if (!dsn) return { reportError() {} };

  Sentry.init({
    dsn,
    transport,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native breadcrumbs bypass `beforeSend`, so none may be collected.
    maxBreadcrumbs: 0,
    integrations: (integrations) => integrations.filter(({ name }) => name !== 'Breadcrumbs'),
    beforeSend: sanitizeEvent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
