/** Fifty emoji are 200 of the 255 bytes that a file's name can have. */
const LONGEST = 50;

/** A project's name without what a file system would refuse or hide. */
export const fileName = (name: string): string =>
  Array.from(name.replace(/[\s\0/\\:*?"<>|]+/g, ' ').replace(/^[. ]+/, ''))
    .slice(0, LONGEST)
    .join('')
    .trim() || 'Project';
