const PITCH_HZ = 880;
const VOLUME = 0.2;
const SILENCE = 0.001;
const SECONDS = 0.6;

let audio: AudioContext | undefined;

/** Calls someone who is not looking at the screen. A desk's computer cannot vibrate. */
export function chime(): void {
  // A browser is mute until the page has been touched, and would ring late.
  if (navigator.userActivation?.hasBeenActive === false) {
    return;
  }
  audio ??= new AudioContext();
  void audio.resume();
  const end = audio.currentTime + SECONDS;
  const tone = new OscillatorNode(audio, {frequency: PITCH_HZ});
  const fade = new GainNode(audio);
  fade.gain
    .setValueAtTime(VOLUME, audio.currentTime)
    .exponentialRampToValueAtTime(SILENCE, end);
  tone.connect(fade).connect(audio.destination);
  tone.start();
  tone.stop(end);
}
