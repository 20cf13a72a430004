import { type Fact, formatFactValue, type TaxonResponse } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceCredit } from '~/components/SourceCredit';
import { StatusTag } from '~/components/ui/StatusTag';
import { Text } from '~/components/ui/Text';
import { selectLeadingFacts } from '~/lib/facts';

import { EmptySectionNote, PageSection, SectionRow } from './PageSection';

const MEASUREMENT_KINDS = ['size', 'weight', 'lifespan'] as const;
const LABEL_ROW_CLASSES = 'flex-row flex-wrap items-baseline justify-between gap-x-3';

function StatusSection({ taxon, facts }: TaxonResponse) {
  const { t } = useTranslation();
  const statusFact = facts.find((fact) => fact.topic === 'status');
  return (
    <PageSection title={t('species.status.title')}>
      {taxon.conservationCategory === null ? (
        <EmptySectionNote message={t('species.status.empty')} />
      ) : (
        <SectionRow>
          <StatusTag category={taxon.conservationCategory} />
          {statusFact && <Text>{statusFact.value}</Text>}
          {statusFact ? (
            <SourceCredit credit={statusFact} />
          ) : (
            <Text variant="caption">{taxon.statusSource}</Text>
          )}
        </SectionRow>
      )}
    </PageSection>
  );
}

function MeasurementRow({ fact }: { fact: Fact }) {
  const { t } = useTranslation();
  return (
    <SectionRow>
      <View className={LABEL_ROW_CLASSES}>
        <Text variant="rowTitle" className="shrink">
          {t(`species.topics.${fact.topic}`)}
        </Text>
        <Text variant="title">{formatFactValue(fact)}</Text>
      </View>
      {fact.topic === 'maxLifespan' && <Text>{t('species.measurements.maxLifespanNote')}</Text>}
      {fact.topic === 'wingLength' && <Text>{t('species.measurements.wingLengthNote')}</Text>}
      <SourceCredit credit={fact} />
    </SectionRow>
  );
}

function MeasurementsSection({ facts }: { facts: Fact[] }) {
  const { t } = useTranslation();
  const groups = MEASUREMENT_KINDS.map((kind) => ({
    kind,
    measurements: selectLeadingFacts(facts, kind),
  }));
  const renderGroup = ({ kind, measurements }: (typeof groups)[number]) =>
    measurements.length > 0 ? (
      measurements.map((fact) => <MeasurementRow key={fact.id} fact={fact} />)
    ) : (
      <SectionRow key={kind}>
        <View className={LABEL_ROW_CLASSES}>
          <Text variant="rowTitle">{t(`species.measurements.${kind}`)}</Text>
          <Text className="shrink text-caption">{t('species.measurements.missing')}</Text>
        </View>
      </SectionRow>
    );
  return (
    <PageSection title={t('species.measurements.title')}>
      {groups.some(({ measurements }) => measurements.length > 0) ? (
        groups.map(renderGroup)
      ) : (
        <EmptySectionNote message={t('species.measurements.empty')} />
      )}
    </PageSection>
  );
}

function LifeHistorySection({ facts }: { facts: Fact[] }) {
  const { t } = useTranslation();
  const textFacts = facts.filter((fact) => fact.kind === 'text' && fact.topic !== 'status');
  return (
    <PageSection title={t('species.lifeHistory.title')}>
      {textFacts.length === 0 && <EmptySectionNote message={t('species.lifeHistory.empty')} />}
      {textFacts.map((fact) => (
        <SectionRow key={fact.id}>
          <Text variant="rowTitle">{t(`species.topics.${fact.topic}`)}</Text>
          <Text>{fact.value}</Text>
          <SourceCredit credit={fact} />
        </SectionRow>
      ))}
    </PageSection>
  );
}

export function FactSections({ taxon, facts }: TaxonResponse) {
  const { t } = useTranslation();
  if (taxon.rank !== 'species' && facts.every((fact) => fact.kind === 'photo')) {
    return (
      <PageSection title={t('species.higherTaxon.title')}>
        <EmptySectionNote message={t('species.higherTaxon.empty')} />
      </PageSection>
    );
  }
  return (
    <>
      <StatusSection taxon={taxon} facts={facts} />
      <MeasurementsSection facts={facts} />
      <LifeHistorySection facts={facts} />
    </>
  );
}
