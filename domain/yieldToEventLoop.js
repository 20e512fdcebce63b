/** Lets rendering and input through during a long task, which a resolved promise would not. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));
