/** Runs a change to cache files, whose failure loses nothing: it is made again when next needed. */

/** Resolves to whether `updateFiles` succeeded. */
export function tryCacheUpdate(updateFiles) {
  return updateFiles().then(
    () => true,
    () => false,
  );
}
