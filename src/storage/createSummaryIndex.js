/** The summaries of all stored records, kept in list order without sorting on each change. */

function isListed(summary) {
  return !summary.deleted && !summary.isSuperseded && summary.strokeCount > 0;
}

/** Newest first. The id breaks a tie, so every device shows the same order. */
function isListedBefore(summary, otherSummary) {
  if (summary.createdAt === otherSummary.createdAt) return summary.id < otherSummary.id;
  return summary.createdAt > otherSummary.createdAt;
}

function findSortedIndex(sortedSummaries, summary) {
  let lowIndex = 0;
  let highIndex = sortedSummaries.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isListedBefore(sortedSummaries[middleIndex], summary)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function insertSorted(sortedSummaries, summary) {
  const lastSummary = sortedSummaries[sortedSummaries.length - 1];
  // The stored index is in order, so a launch never searches.
  if (!lastSummary || isListedBefore(lastSummary, summary)) sortedSummaries.push(summary);
  else sortedSummaries.splice(findSortedIndex(sortedSummaries, summary), 0, summary);
}

export function createSummaryIndex() {
  const summariesById = new Map();
  const idsByRootRevision = new Map();
  const listedSummaries = [];
  let listedSnapshot = null;

  function getRelatedIds({ id, rootRevisionId }) {
    return idsByRootRevision.get(rootRevisionId)?.filter((otherId) => otherId !== id) ?? [];
  }

  function removeSummary(drawingId) {
    const summary = summariesById.get(drawingId);
    if (!summary) return;
    summariesById.delete(drawingId);
    idsByRootRevision.set(summary.rootRevisionId, getRelatedIds(summary));
    if (isListed(summary)) {
      listedSummaries.splice(findSortedIndex(listedSummaries, summary), 1);
      listedSnapshot = null;
    }
  }

  function setSummary(summary) {
    removeSummary(summary.id);
    summariesById.set(summary.id, summary);
    idsByRootRevision.set(summary.rootRevisionId, getRelatedIds(summary).concat(summary.id));
    if (isListed(summary)) {
      insertSorted(listedSummaries, summary);
      listedSnapshot = null;
    }
  }

  return {
    setSummary,
    removeSummary,
    getSummary: (drawingId) => summariesById.get(drawingId),
    /** Listed summaries come first and in order, so that adding them again only appends. */
    getAllSummaries: () =>
      listedSummaries.concat([...summariesById.values()].filter((summary) => !isListed(summary))),
    /** Returns the other records that share the first revision of `summary`. */
    getRelatedSummaries: (summary) => getRelatedIds(summary).map((id) => summariesById.get(id)),
    /** Returns the same array until a listed summary changes. */
    getListedSummaries() {
      listedSnapshot ??= listedSummaries.slice();
      return listedSnapshot;
    },
  };
}
