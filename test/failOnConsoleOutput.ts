import { format } from 'node:util';

const loggedErrors: Error[] = [];

// A test that expects output replaces the method with `jest.spyOn(console, methodName).mockImplementation()`.
for (const methodName of ['warn', 'error'] as const) {
  console[methodName] = (...values: unknown[]) => {
    loggedErrors.push(new Error(`unexpected console.${methodName}: ${format(...values)}`));
  };
}

// The code under test could catch an error that the console method itself throws.
afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) throw firstError;
});
