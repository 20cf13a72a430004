import {
  type OperationName,
  type Scenario,
  StandInTransport,
} from '../../../dev/stand-ins/transport';

let currentScenario: Scenario = {};

export const transport = new StandInTransport(() => currentScenario);

export function setScenario(scenario: Scenario): void {
  currentScenario = scenario;
}

export function getRequests(operation: OperationName) {
  return transport.requestLog
    .filter((request) => request.operation === operation)
    .map((request) => request.parameters);
}
