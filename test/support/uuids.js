/** UUIDs that are the same on every run. Sync breaks a tie by comparing two. */

/** Returns a generator of repeatable UUIDs whose sort order differs from their creation order. */
export function createUuidSequence() {
  let uuidCount = 0;
  return () => {
    uuidCount += 1;
    const prefix = (Math.imul(uuidCount, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0');
    return `${prefix}-0000-4000-8000-000000000000`;
  };
}

export const createTestUuid = createUuidSequence();
