import { createSlice, nanoid } from '@reduxjs/toolkit';

const MAX_MESSAGE_COUNT = 4;

const messagesSlice = createSlice({
  name: 'messages',
  // The first message is on screen; the others wait.
  initialState: [],
  reducers: {
    /**
     * Queues a toast. `action` is `{label, reduxAction}`, where `reduxAction`
     * is an action or a thunk.
     */
    showMessage: {
      prepare: ({ text, action = null }) => ({
        payload: { id: nanoid(), text, action },
      }),
      reducer(messages, { payload: message }) {
        if (message.action) {
          // An action such as Undo refers to the latest change, so it
          // supersedes earlier actions and is shown at once.
          return [
            message,
            ...messages.slice(1).filter(({ action }) => !action),
          ];
        }
        if (messages.some(({ text }) => text === message.text)) {
          return messages;
        }
        if (messages.length === MAX_MESSAGE_COUNT) {
          messages.splice(1, 1);
        }
        messages.push(message);
      },
    },
    dismissMessage: (messages, { payload: messageId }) =>
      messages.filter(({ id }) => id !== messageId),
  },
});

export const { showMessage, dismissMessage } = messagesSlice.actions;
export const messagesReducer = messagesSlice.reducer;

export const selectMessages = state => state.messages;
export const selectVisibleMessage = state => state.messages[0] ?? null;
