import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { MenuRow } from '~/components/ui/MenuRow';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import type { Job } from '~/lib/job';
import { listCandidates, type Verdict } from '~/lib/verdict';
import { showErrorToast } from '~/stores/errorMessages';
import { markJobRead } from '~/stores/jobs';

import { AnswerCard, type Choice } from './AnswerCard';
import { CandidateChooser } from './CandidateChooser';
import { CandidateList } from './CandidateList';
import { PhotoTips } from './PhotoTips';
import { ResultPhotos } from './ResultPhotos';
import { useJobActions } from './useJobActions';

export function FinishedJob({ job, verdict }: { job: Job; verdict: Verdict }) {
  const { t } = useTranslation();
  const { openSpecies, openEntryEditor, editPhotos } = useJobActions(job);
  const [choice, setChoice] = useState<Choice | null>(verdict.answer);
  const [isChoosing, setIsChoosing] = useState(false);

  useEffect(() => {
    markJobRead(job.id).catch(showErrorToast);
  }, [job.id]);

  if (isChoosing) {
    return (
      <CandidateChooser
        photos={job.photos}
        verdict={verdict}
        rejectedTaxonId={choice?.taxon.id}
        onChoose={setChoice}
        onClose={() => setIsChoosing(false)}
      />
    );
  }

  const startChoosing = () => setIsChoosing(true);
  const footer = choice ? (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        className="flex-1"
        label={t('identify.result.reject')}
        onPress={startChoosing}
      />
      <Button
        className="flex-1"
        label={t('identify.result.save')}
        onPress={() => openEntryEditor(choice.taxon)}
      />
    </View>
  ) : (
    <Button variant="secondary" label={t('identify.result.chooseName')} onPress={startChoosing} />
  );
  const isSpecies = verdict.kind === 'species';
  const canEditPhotos = job.entryId === null && (!isSpecies || verdict.hasDisagreement);

  return (
    <ScrollScreen footer={footer}>
      <Banner tone="warning" icon="warning-outline" message={t('identify.result.safety')} />
      <ResultPhotos photos={job.photos} />
      {verdict.hasDisagreement && (
        <Banner
          tone="info"
          icon="git-compare-outline"
          message={t('identify.result.disagreement')}
        />
      )}
      <AnswerCard verdict={verdict} choice={choice} onOpen={openSpecies} />
      {choice === null && <PhotoTips />}
      {canEditPhotos && (
        <MenuRow
          hasChevron
          icon="crop-outline"
          label={t('identify.result.editPhotos')}
          onPress={editPhotos}
        />
      )}
      {verdict.kind !== 'noAnimal' && (
        <CandidateList
          title={t(isSpecies ? 'identify.result.alternatives' : 'identify.result.closestSpecies')}
          candidates={listCandidates(verdict, choice?.taxon.id)}
          onPress={openSpecies}
        />
      )}
    </ScrollScreen>
  );
}
