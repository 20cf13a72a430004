import { useTranslation } from 'react-i18next';

import { warmUpSearchParser } from '~/lib/dexSearch/searchQuery';

import { SearchField } from './ui/SearchField';

const MAX_SEARCH_TEXT_LENGTH = 200;

export function DexSearchField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <SearchField
      label={t('dex.search.label')}
      placeholder={t('dex.search.placeholder')}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      onFocus={() => warmUpSearchParser(new Date())}
      value={text}
      onChangeText={onChange}
    />
  );
}
