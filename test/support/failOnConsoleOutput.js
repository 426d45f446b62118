import { format } from 'node:util';

// react-native-draggable-flatlist 4.0.3 causes this notice once.
const DRAGGABLE_LIST_WARNING = 'InteractionManager has been deprecated';

// A console warning or error fails the test that caused it. A test that expects
// one replaces the method with jest.spyOn.
const unexpectedMessages = [];

for (const methodName of ['warn', 'error']) {
  console[methodName] = (...values) => {
    const message = format(...values);
    if (!message.startsWith(DRAGGABLE_LIST_WARNING)) {
      unexpectedMessages.push(`console.${methodName}: ${message}`);
    }
  };
}

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(messages.slice(0, 3).join('\n\n'));
  }
});
