interface Message {
  readonly chunk?: object;
}

type MessageListener = (event: { readonly data: Message }) => void;

export interface LoopbackPort {
  postMessage(message: Message): void;
  addEventListener(type: "message", listener: MessageListener): void;
}

/**
 * Connects pdf.js to its worker code on the same thread. pdf.js's own port calls `structuredClone`,
 * whose Expo polyfill rejects the transfer list and takes seconds to copy a large file.
 */
export function createLoopbackPort(): LoopbackPort {
  const listeners: MessageListener[] = [];
  return {
    postMessage(message) {
      // The worker empties its text chunk right after posting it.
      const data = message.chunk ? { ...message, chunk: { ...message.chunk } } : message;
      void Promise.resolve().then(() => listeners.forEach((listener) => listener({ data })));
    },
    addEventListener(_type, listener) {
      listeners.push(listener);
    },
  };
}
