import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getPrimarySubtag } from '../../domain/languages/languageTags';
import type { List } from '../../domain/lists/list';
import { useServices } from '../../services';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';

import { VoiceRow } from './VoiceRow';

/** Has a row for the phone's language and for each language of the user's lists. */
export function VoiceSection({ voiceByLang, lists }: { voiceByLang: Record<string, string>; lists: List[] }) {
  const { t } = useTranslation();
  const { speechSynthesizer, deviceLocale } = useServices();
  const { data: voices } = useQuery({ queryKey: ['voices'], queryFn: () => speechSynthesizer.listVoices() });
  const listLanguages = lists.flatMap(({ langA, langB }) => [langA, langB]).filter((language) => language !== null);
  const languages = [...new Set([getPrimarySubtag(deviceLocale), ...listLanguages.sort()])];

  return (
    <>
      <SectionHeading title={t('settings.voices.title')} caption={t('settings.voices.caption')} />
      <RowGroup>
        {voices ? (
          languages.map((language) => (
            <VoiceRow key={language} language={language} preferences={{ voices, voiceByLang }} />
          ))
        ) : (
          <Row title={t('settings.voices.loading')} titleColor="textMuted" />
        )}
      </RowGroup>
    </>
  );
}
