import { format } from 'node:util';

const unexpectedCalls = [];

// A test that expects a warning replaces the method: jest.spyOn(console, 'error').mockImplementation().
for (const methodName of ['warn', 'error']) {
  console[methodName] = (...args) => {
    unexpectedCalls.push(new Error(`Unexpected console.${methodName}: ${format(...args)}`));
  };
}

// Throwing from the console method itself would let the code under test catch the error.
function throwFirstUnexpectedCall() {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) throw firstCall;
}

afterEach(throwFirstUnexpectedCall);
afterAll(throwFirstUnexpectedCall);
