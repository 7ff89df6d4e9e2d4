/** One square of a stroke layer: the strokes that cross it, and its images after some of them. */

/** `rect` is in pixels from the page's top left corner. The tile disposes every image it is given. */
export function createTile(rect) {
  /** Indices into the drawing's strokes, ascending. */
  const strokeIndices = [];
  /** `image` shows the first `strokeCount` of `strokeIndices`. The blank one is never removed. */
  const checkpoints = [{ strokeCount: 0, image: null }];
  /** Displayed while strokes are pending, so that the tile never shows an older state. */
  let interimImage = null;

  const getLastCheckpoint = () => checkpoints[checkpoints.length - 1];
  const getPendingCount = () => strokeIndices.length - getLastCheckpoint().strokeCount;

  function setInterimImage(image) {
    interimImage?.dispose();
    interimImage = image;
  }

  /** Stores the result of rendering the next pending stroke. */
  function addCheckpoint(image) {
    checkpoints.push({ strokeCount: getLastCheckpoint().strokeCount + 1, image });
    if (getPendingCount() === 0) setInterimImage(null);
  }

  /** Stores the displayed image with the last added stroke drawn over it. */
  function adoptImage(image) {
    if (getPendingCount() === 1 && !interimImage) addCheckpoint(image);
    else setInterimImage(image);
  }

  function removeStrokesFrom(strokeIndex) {
    while (strokeIndices[strokeIndices.length - 1] >= strokeIndex) strokeIndices.pop();
    while (getPendingCount() < 0) {
      const { image } = checkpoints.pop();
      if (interimImage) image.dispose();
      else interimImage = image;
    }
    if (getPendingCount() === 0) setInterimImage(null);
  }

  /** Removes the checkpoint that leaves the smallest gap for its age: recent ones stay dense. */
  function removeCheckpoint() {
    const lastCount = getLastCheckpoint().strokeCount;
    const relativeGaps = checkpoints.slice(1, -1).map((checkpoint, index) => {
      const gap = checkpoints[index + 2].strokeCount - checkpoints[index].strokeCount;
      return gap / (lastCount - checkpoint.strokeCount);
    });
    const [removed] = checkpoints.splice(relativeGaps.indexOf(Math.min(...relativeGaps)) + 1, 1);
    removed.image.dispose();
  }

  /** Counts the images that only undo needs. */
  const getUndoImageCount = () => Math.max(0, checkpoints.length - 2);

  return {
    rect,
    addStroke: (strokeIndex) => strokeIndices.push(strokeIndex),
    removeStrokesFrom,
    /** Returns the index of the next stroke to render, or Infinity when there is none. */
    getNextStrokeIndex: () => strokeIndices[getLastCheckpoint().strokeCount] ?? Infinity,
    getRenderedImage: () => getLastCheckpoint().image,
    getDisplayedImage: () => interimImage ?? getLastCheckpoint().image,
    addCheckpoint,
    adoptImage,
    /** Stores an image that already shows every stroke. */
    setCompleteImage: (image) => checkpoints.push({ strokeCount: strokeIndices.length, image }),
    getUndoImageCount,
    limitUndoImages(maxCount) {
      while (getUndoImageCount() > maxCount) removeCheckpoint();
    },
    dispose: () => removeStrokesFrom(0),
  };
}
