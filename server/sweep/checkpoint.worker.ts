import {checkpointUntil} from '../database/checkpoints';
import {beThread} from '../threads';

await beThread(checkpointUntil);
