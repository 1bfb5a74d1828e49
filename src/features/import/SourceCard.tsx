import FileCheck from 'lucide-react-native/icons/file-check';

import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';

export function SourceCard({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <RowGroup>
      <Row title={title} subtitle={subtitle} leading={<IconTile icon={FileCheck} />} />
    </RowGroup>
  );
}
