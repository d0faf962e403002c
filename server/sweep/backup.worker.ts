import {copyDataFolder} from '../database/snapshot';
import {beThread} from '../threads';

await beThread(copyDataFolder);
