/** Tells the user when drawing files were refused. The Gallery names each one. */
import { useUnreadableFiles } from '../../hooks/useDrawingSummaries';
import { Notice } from '../shared';

export function UnreadableFilesNotice() {
  const fileCount = useUnreadableFiles().length;
  if (fileCount === 0) return null;
  const subject = fileCount === 1 ? 'One drawing' : `${fileCount} drawings`;
  return <Notice message={`${subject} couldn't be opened. The Gallery has the details.`} />;
}
