const STACK_FRAME = /^\s+at /;

/** An error's kind and stack alone. Its message can quote a note or a signed address, and its fields a token. */
export function withoutUserData(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
