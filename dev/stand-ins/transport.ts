import type { AskApi } from '~/api/askApi';
import type { FollowApi } from '~/api/followApi';
import type { IdentifyApi } from '~/api/identifyApi';
import type { SpeciesApi } from '~/api/speciesApi';
import { RequestError, type RequestFailure } from '~/lib/requestError';

type Operations = IdentifyApi & Omit<SpeciesApi, 'getReferencePhotoUrl'> & AskApi & FollowApi;
export type OperationName = keyof Operations;
type ResponseOf<Name extends OperationName> = Awaited<ReturnType<Operations[Name]>>;

/** For each operation: a delay, and a failure or a response that replaces the canned one. */
export type Scenario = {
  [Name in OperationName]?: {
    delayMs?: number;
    failure?: RequestFailure;
    response?: ResponseOf<Name>;
  };
};

export interface LoggedRequest {
  operation: OperationName;
  parameters: Record<string, unknown>;
}

declare global {
  var standInScenario: Scenario | undefined;
  var standInRequestLog: LoggedRequest[];
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeout);
      resolve();
    });
  });
}

/** Logs each stand-in request and applies the current Scenario to it. */
export class StandInTransport {
  readonly requestLog: LoggedRequest[] = [];
  private readonly getScenario: () => Scenario;

  constructor(getScenario: () => Scenario) {
    this.getScenario = getScenario;
  }

  async sendRequest<Name extends OperationName>(
    operation: Name,
    parameters: Record<string, unknown>,
    signal: AbortSignal,
    createCannedResponse: () => ResponseOf<Name>,
  ): Promise<ResponseOf<Name>> {
    this.requestLog.push({ operation, parameters });
    const behavior = this.getScenario()[operation];
    if (behavior?.delayMs !== undefined) {
      await waitForDelay(behavior.delayMs, signal);
    }
    if (signal.aborted) {
      throw new RequestError({ reason: 'aborted', message: `${operation} was aborted` });
    }
    if (behavior?.failure) {
      throw new RequestError(behavior.failure);
    }
    return behavior?.response ?? createCannedResponse();
  }
}
