import { format } from 'node:util';

// A console warning or error fails the test that caused it. A test that expects
// one replaces the method with jest.spyOn.
const unexpectedMessages = [];

for (const methodName of ['warn', 'error']) {
  console[methodName] = (...values) => {
    unexpectedMessages.push(`console.${methodName}: ${format(...values)}`);
  };
}

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(messages.slice(0, 3).join('\n\n'));
  }
});
