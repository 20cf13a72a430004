import { useTranslation } from 'react-i18next';

import { TabScreen } from '~/components/TabScreen';

export function ExploreScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.screens.Explore')}>{null}</TabScreen>;
}
