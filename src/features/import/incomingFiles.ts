import { isIncomingFileUrl } from '../../domain/files/fileService';
import { PURCHASE_RETURN_URL } from '../../domain/purchase/checkoutProtocol';

// The route carries an index into this array, because the router would alter a URL's percent-encoding.
const incomingFileUrls: string[] = [];

/** expo-router passes every URL that opens the app through this, on cold and warm start. Null means no navigation. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (path.startsWith(PURCHASE_RETURN_URL)) return initial ? '/upgrade' : null;
  if (!isIncomingFileUrl(path)) return path;
  incomingFileUrls.push(path);
  return `/import?incomingFileIndex=${incomingFileUrls.length - 1}`;
}

export function findIncomingFileUrl(incomingFileIndex: string | undefined): string | undefined {
  return incomingFileUrls[Number(incomingFileIndex)];
}
