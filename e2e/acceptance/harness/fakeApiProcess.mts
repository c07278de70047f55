// Runs the in-memory API outside Jest's React Native environment.
import * as fixtures from '../../../dev/fake-api/test/fixtures';
import { startFakeApi } from '../../../dev/fake-api/test/startFakeApi';
import { handleParentCalls } from './handleParentCalls.mts';

handleParentCalls(await startFakeApi(), fixtures);
