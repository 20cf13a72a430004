import type { Readiness } from '@spoorbook/contract';

import type { Quotation } from '../factSentences';
import type { TaxonNames } from '../words';

export interface WriterRequest {
  question: string;
  /** For the answer check. The language model does not receive it. */
  taxon: TaxonNames;
  quotations: Quotation[];
}

/** Generated text, with the id of the Fact that it cites. */
export interface Statement {
  factId: string;
  text: string;
}

export interface Writer {
  getReadiness(): Readiness;
  /** Must not be called again before it settles, even if `signal` has aborted. */
  writeStatements(request: WriterRequest, signal: AbortSignal): Promise<Statement[]>;
  close(): Promise<void>;
}
