// What the Hermes in the app has, and this older VM lacks. Add only what that
// one really has: anything else would hide a crash on a phone.
/* eslint-disable no-extend-native */
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

Promise.allSettled = promises =>
  Promise.all(
    promises.map(promise =>
      Promise.resolve(promise).then(
        value => ({status: 'fulfilled', value}),
        reason => ({status: 'rejected', reason}),
      ),
    ),
  );

// On a phone these are the system's. Plain ones do, since the app's own dates and amounts use none.
function NumberFormat() {}
NumberFormat.prototype.format = String;
NumberFormat.prototype.resolvedOptions = () => ({});

function Collator() {
  this.compare = (one, other) => one.localeCompare(other);
}

globalThis.Intl = {
  getCanonicalLocales: locales => [locales].flat(),
  NumberFormat,
  Collator,
};
