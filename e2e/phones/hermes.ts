// A Hermes VM in a process of its own, spoken to through its prompt.
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {createInterface} from 'node:readline';
import pLimit from 'p-limit';
import {hermesVm} from '../../scripts/phone-bundles';

const ANSWER = 'answer:';

export function startHermes() {
  const vm = spawn(hermesVm(), ['-prompt=', '-w'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface({input: vm.stdout})[Symbol.asyncIterator]();

  async function nextAnswer() {
    for (;;) {
      const {value: line, done} = await lines.next();
      if (done) {
        throw new Error('Hermes has stopped');
      }
      if (line.includes(ANSWER)) {
        return JSON.parse(line.slice(line.indexOf(ANSWER) + ANSWER.length));
      }
    }
  }

  const inTurn = pLimit(1);
  return {
    /** Runs a script in the global scope, and gives its last value, which must be JSON. */
    evaluate: (script: string) =>
      inTurn(async () => {
        vm.stdin.write(
          `print('${ANSWER}' + JSON.stringify((function () { try { return {value: (0, eval)(${JSON.stringify(script)})}; } catch (error) { return {thrown: String(error && error.stack)}; } })()))\n`,
        );
        const {value, thrown} = await nextAnswer();
        if (thrown) {
          throw new Error(`In Hermes: ${thrown}`);
        }
        return value;
      }),
    async stop() {
      if (vm.kill()) {
        await once(vm, 'exit');
      }
    },
  };
}
