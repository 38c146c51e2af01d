import {createStore, useStore} from 'zustand';

/** Connects a fake's asynchronous function to the sheet in which the developer answers it. */
export function createPrompt() {
  const requestStore = createStore(() => ({resolveRequest: null}));

  function requestAnswer() {
    return new Promise(resolveRequest => requestStore.setState({resolveRequest}));
  }

  function submitAnswer(answer) {
    requestStore.getState().resolveRequest?.(answer);
    requestStore.setState({resolveRequest: null});
  }

  function useIsPromptOpen() {
    return useStore(requestStore, state => state.resolveRequest !== null);
  }

  return {requestAnswer, submitAnswer, useIsPromptOpen};
}
