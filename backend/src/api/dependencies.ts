import type { AskService } from '../services/ask/askService';
import type { ServiceContext } from '../services/context';
import type { IdentificationService } from '../services/identification/identificationService';

export interface AppDependencies extends ServiceContext {
  identification: IdentificationService;
  ask: AskService;
}
