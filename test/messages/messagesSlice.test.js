import { messagesReducer, showMessage } from '../../src/messages/messagesSlice';

const UNDO = { label: 'Undo', reduxAction: { type: 'undo' } };

function getQueuedTexts(...messages) {
  return messages
    .map(message => showMessage(message))
    .reduce(messagesReducer, [])
    .map(({ text }) => text);
}

test('a later message waits behind the visible one', () => {
  expect(getQueuedTexts({ text: 'A' }, { text: 'B' })).toEqual(['A', 'B']);
});

test('a repeated message is queued once', () => {
  expect(getQueuedTexts({ text: 'A' }, { text: 'A' })).toEqual(['A']);
});

test('an Undo message replaces the previous Undo message', () => {
  expect(
    getQueuedTexts({ text: 'A', action: UNDO }, { text: 'B', action: UNDO }),
  ).toEqual(['B']);
});

test('a burst drops the oldest waiting message', () => {
  const messages = [...'ABCDE'].map(text => ({ text }));
  expect(getQueuedTexts(...messages)).toEqual(['A', 'C', 'D', 'E']);
});
