import type { Taxon } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/ui/IconButton';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { getDisplayName } from '~/lib/taxon';
import { clearChat } from '~/stores/chat';
import { requestConfirmation } from '~/stores/dialog';

export function ClearChatButton({ taxon }: { taxon: Taxon }) {
  const { t } = useTranslation();
  const clearAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('ask.clear.title'),
      message: t('ask.clear.message', { name: getDisplayName(taxon) }),
      confirmLabel: t('common.actions.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearChat(taxon.id);
    }
  });
  return <IconButton icon="trash-outline" label={t('ask.clear.label')} onPress={clearAction.run} />;
}
