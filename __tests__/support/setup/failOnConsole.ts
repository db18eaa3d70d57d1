import { format } from 'node:util';

const consoleErrors: Error[] = [];

// Assigned directly, so that `jest.restoreAllMocks()` in a test cannot remove the check.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values) => {
    consoleErrors.push(new Error(`console.${method}: ${format(...values)}`));
  };
}

// Thrown after the test, because the code under test could catch an immediate throw.
afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
