import { useTranslation } from 'react-i18next';

import type { ListSummary } from '../../domain/lists/listSummary';
import { useFormatters } from '../../i18n/useFormatters';
import { ScreenTitle } from '../../ui/ScreenTitle';

// U+FE0E keeps iOS from drawing the double arrow as an emoji.
const ARROW_BY_DIRECTION = { AB: '→', BA: '←', MIXED: '↔\uFE0E' };

export function ListTitle({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const { formatLanguagePair } = useFormatters();
  const languages = formatLanguagePair(list, ARROW_BY_DIRECTION[list.direction]);
  return <ScreenTitle title={list.name} subtitle={`${languages} · ${t('common.pairs', { count: list.pairCount })}`} />;
}
