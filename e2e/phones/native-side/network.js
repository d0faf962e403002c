// The Networking module under XMLHttpRequest. The test makes each request for real.
import {later, outbox} from './event-loop';

const emit = (event, details) =>
  globalThis.__rctDeviceEventEmitter.emit(event, details);

const open = new Set();
let lastId = 0;

function send(id, method, url, headers, data, timeout) {
  open.add(id);
  outbox.push({
    request: {id, method, url, headers, body: data?.string, timeout},
  });
}

/** Android's JavaScript numbers the requests; on iOS the native side does. */
const SEND_REQUEST = {
  android: (method, url, id, headers, data, _type, _incremental, timeout) =>
    send(id, method, url, headers, data, timeout),
  ios({method, url, headers, data, timeout}, onNumbered) {
    const id = ++lastId;
    later(() => {
      onNumbered(id);
      send(id, method, url, Object.entries(headers), data, timeout);
    });
  },
};

export const networking = platform => ({
  sendRequest: SEND_REQUEST[platform],
  abortRequest: id => void open.delete(id),
});

export function answerRequest({id, url, status, headers, body, failure}) {
  if (!open.delete(id)) {
    return;
  }
  if (!failure) {
    emit('didReceiveNetworkResponse', [id, status, headers, url]);
    emit('didReceiveNetworkData', [id, body]);
  }
  emit('didCompleteNetworkResponse', [id, failure, failure === 'TimeoutError']);
}
