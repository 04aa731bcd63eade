/** Resolves in a later task, so that rendering and input can run first. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
