import { factTopicSchema } from '@spoorbook/contract';
import { expect, it } from 'vitest';
import { ask } from '~/i18n/en/ask';
import { listSuggestionKeys } from '~/lib/suggestedQuestions';

import { createFact, RED_FOX } from './support/facts';
import { createFactSelector } from '../../src/services/ask/selection/factSelector';

const selectFacts = createFactSelector();

it.each(factTopicSchema.exclude(['referencePhoto']).options)(
  'answers the question that the app suggests for a %s Fact',
  (topic) => {
    const facts = [createFact(topic, 'Test value.')];
    const [suggestionKey] = listSuggestionKeys(facts, []);

    const { quotations } = selectFacts(ask.suggestions[suggestionKey], RED_FOX, facts);

    expect(quotations.map(({ fact }) => fact)).toEqual(facts);
  },
);
