/** The user's wording for a drawing that does not open. */

const MESSAGES = {
  missing: 'This drawing is no longer on this device.',
  damaged: "This drawing's file is damaged and can't be opened. It has been left as it is.",
  oversized: "This drawing's file is too large to open. It has been left as it is.",
  newerFormat: 'This drawing was made with a newer Blotling. Update the app to open it.',
};

export function getDrawingErrorMessage(errorCode) {
  return MESSAGES[errorCode] ?? "This drawing couldn't be opened. Please try again.";
}
