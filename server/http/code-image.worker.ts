import {codeImage} from '../door-codes/door-codes';
import {beThread} from '../threads';

await beThread(codeImage);
