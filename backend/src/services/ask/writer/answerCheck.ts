import { isDeepStrictEqual } from 'node:util';

import { listClaimTerms } from './claims';
import type { Statement, WriterRequest } from './writer';
import type { Quotation } from '../factSentences';
import { listNameWords, stemWord, type TaxonNames } from '../words';

const YES_OR_NO_PATTERN = /^\s*(yes|no)[,.]/i;

/** Removes the taxon's name from the start of `terms`, where it is the subject. */
function removeSubject(terms: string[], taxon: TaxonNames): string[] {
  const nameStems = listNameWords(taxon).map(stemWord);
  const predicateIndex = terms.findIndex((term) => !nameStems.includes(term));
  return predicateIndex === -1 ? [] : terms.slice(predicateIndex);
}

/** Returns "yes" or "no" if `question` asks exactly what the first quoted sentence states. */
function getSupportedReply(
  { question, taxon }: WriterRequest,
  { fact, sentences }: Quotation,
): 'yes' | 'no' | undefined {
  const factTerms = listClaimTerms(sentences[0] ?? '', fact);
  const isSameClaim = isDeepStrictEqual(
    removeSubject(listClaimTerms(question.replaceAll('?', ''), fact), taxon),
    factTerms.filter((term) => term !== 'not' && term !== stemWord('mostly')),
  );
  if (!isSameClaim) {
    return undefined;
  }
  return factTerms.includes('not') ? 'no' : 'yes';
}

/** A statement may omit trailing sentences, unless they contain a number. */
function listAcceptedRestatements({ sentences }: Quotation): string[] {
  const lastRequiredIndex = sentences.findLastIndex((sentence) => /\d/.test(sentence));
  return sentences
    .map((_, index) => sentences.slice(0, index + 1).join(' '))
    .slice(Math.max(lastRequiredIndex, 0));
}

function isStatementSupported(text: string, quotation: Quotation, request: WriterRequest): boolean {
  const reply = YES_OR_NO_PATTERN.exec(text)?.[1]?.toLowerCase();
  if (reply !== undefined && reply !== getSupportedReply(request, quotation)) {
    return false;
  }
  const statedTerms = removeSubject(
    listClaimTerms(text.replace(YES_OR_NO_PATTERN, ''), quotation.fact),
    request.taxon,
  );
  return listAcceptedRestatements(quotation).some((restatement) =>
    isDeepStrictEqual(statedTerms, listClaimTerms(restatement, quotation.fact)),
  );
}

/**
 * Whether `statements` restate the quotations of `request` one for one. The wording may differ, but
 * no claim term may be added, dropped or reordered.
 */
export function isAnswerSupported(statements: Statement[], request: WriterRequest): boolean {
  return (
    statements.length === request.quotations.length &&
    request.quotations.every((quotation) => {
      const statement = statements.find(({ factId }) => factId === quotation.fact.id);
      return statement !== undefined && isStatementSupported(statement.text, quotation, request);
    })
  );
}
