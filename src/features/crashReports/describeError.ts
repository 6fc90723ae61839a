import type { CrashReport } from './crashReports.service';

// The server's limit.
const MAX_STACK_LENGTH = 20_000;
const CLASS_NAME_PATTERN = /^\w{1,80}$/;
const FRAME_PATTERN = /^\s+at [ -~]+$/;

function listFrames(stack: string): string[] {
  return stack.split('\n').filter(line => FRAME_PATTERN.test(line));
}

/** Keeps the error's class name and stack frames. Its message is dropped because it can quote data. */
export function describeError(
  error: unknown,
  componentStack = '',
): Pick<CrashReport, 'errorName' | 'stack'> {
  const isError = error instanceof Error;
  // The message is removed first, since one of its lines can look like a frame.
  const errorFrames = isError ? listFrames(error.stack?.replace(error.message, '') ?? '') : [];
  const componentFrames = listFrames(componentStack);
  const lines =
    componentFrames.length > 0 ? [...errorFrames, 'Components:', ...componentFrames] : errorFrames;

  return {
    errorName: isError && CLASS_NAME_PATTERN.test(error.name) ? error.name : 'UnknownError',
    stack: lines.join('\n').slice(0, MAX_STACK_LENGTH),
  };
}
