import { format } from 'node:util';

/** react-native-draggable-flatlist triggers it on every data change. */
const IGNORED_WARNING = 'InteractionManager has been deprecated';

const consoleErrors: Error[] = [];

// Assigned directly, so that `jest.restoreAllMocks()` in a test cannot remove the check.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values) => {
    const message = format(...values);
    if (!message.startsWith(IGNORED_WARNING)) {
      consoleErrors.push(new Error(`console.${method}: ${message}`));
    }
  };
}

// Thrown after the test, because the code under test could catch an immediate throw.
afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
