import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PackSummary } from '../../domain/library/packs';
import type { List } from '../../domain/lists/list';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

import { APPEARANCE_BY_TOPIC } from './topicAppearance';

export interface PacksProps {
  packs: PackSummary[];
  /** The user's lists, which show the packs that have been added. */
  lists: List[];
}

export function PackSections({ packs, lists }: PacksProps) {
  const packsBySection = Object.groupBy(packs, ({ group, langA }) => `${group}-${langA}`);
  return Object.entries(packsBySection).map(([sectionKey, sectionPacks = []]) => (
    <PackSection key={sectionKey} packs={sectionPacks} lists={lists} />
  ));
}

function AddedMark() {
  const { t } = useTranslation();
  if (!useIsSmallScreen()) return <Badge label={t('library.added')} icon={Check} />;
  return (
    <View accessible role="img" aria-label={t('library.added')}>
      <Icon source={Check} color="primary" />
    </View>
  );
}

function PackSection({ packs, lists }: PacksProps) {
  const { t } = useTranslation();
  const { formatLanguagePair } = useFormatters();
  const router = useRouter();
  const [firstPack] = packs;
  if (!firstPack) return null;

  return (
    <>
      <SectionHeading title={t(`library.groups.${firstPack.group}`)} caption={formatLanguagePair(firstPack)} />
      <RowGroup>
        {packs.map(({ id, topicId, level, pairCount }) => (
          <Row
            key={id}
            title={t(`topics.${topicId}`)}
            subtitle={`${level ?? t('library.anyLevel')} · ${t('common.pairs', { count: pairCount })}`}
            leading={<IconTile {...APPEARANCE_BY_TOPIC[topicId]} />}
            trailing={lists.some(({ sourcePackId }) => sourcePackId === id) ? <AddedMark /> : undefined}
            onPress={() => router.navigate(`/library/${id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
