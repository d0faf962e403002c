import {drawPoster} from '../door-codes/poster';
import {beThread} from '../threads';

await beThread(drawPoster);
