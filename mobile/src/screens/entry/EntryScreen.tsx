import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { MissingEntry } from '~/components/MissingEntry';
import { IconButton } from '~/components/ui/IconButton';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { Entry } from '~/lib/entry';
import type { ScreenProps } from '~/navigation/routes';
import { loadEntryDetails, setFavourite } from '~/stores/entries';

import { EntryContent } from './EntryContent';

function FavouriteToggle({ entry: { id, favourite } }: { entry: Entry }) {
  const { t } = useTranslation();
  const toggling = useAsyncAction(() => setFavourite(id, !favourite));
  return (
    <IconButton
      icon={favourite ? 'star' : 'star-outline'}
      color={favourite ? 'favourite' : 'accent'}
      label={t(favourite ? 'dex.entry.removeFavourite' : 'dex.entry.addFavourite')}
      onPress={toggling.run}
    />
  );
}

export function EntryScreen({ navigation, route }: ScreenProps<'Entry'>) {
  const { entryId } = route.params;
  const details = useAsyncData(
    useCallback(() => loadEntryDetails(entryId), [entryId]),
    ['entries', 'notebook', 'taxa'],
  );
  const entry = details.data?.entry;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => entry && <FavouriteToggle entry={entry} /> });
  }, [navigation, entry]);

  return (
    <AsyncContent state={details}>
      {(data) => (data === undefined ? <MissingEntry /> : <EntryContent {...data} />)}
    </AsyncContent>
  );
}
