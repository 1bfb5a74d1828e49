import type { LiveSession } from '../../domain/session/liveSession';
import type { SessionItem } from '../../domain/session/sessionItem';
import type { SessionSnapshot } from '../../domain/session/sessionSnapshot';

export interface SessionViewProps {
  session: LiveSession;
  snapshot: SessionSnapshot;
  /** The item at `snapshot.itemIndex`. */
  item: SessionItem;
}
