const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  ENOTDIR: 'it is not a folder',
  EACCES: 'permission is denied',
  ENOSPC: 'the disk is full',
};

/** One line on why a file that a person named could not be read or written. */
export function fileFault(
  verb: 'read' | 'write',
  path: string,
  error: Partial<NodeJS.ErrnoException>,
): string {
  const lacksFolder = verb === 'write' && error.code === 'ENOENT';
  const cause = lacksFolder ? 'its folder does not exist' : CAUSES[error.code ?? ''];
  return `Cannot ${verb} ${path}: ${cause ?? error.message}`;
}

/** For `catch`. */
export function cannotRead(path: string) {
  return (error: NodeJS.ErrnoException): never => {
    throw new Error(fileFault('read', path, error));
  };
}
