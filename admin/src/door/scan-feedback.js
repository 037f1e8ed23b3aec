// In milliseconds, alternately on and off. The sound and the vibration share a pattern.
const ADMITTED = { frequencyHz: 1320, waveform: 'sine', pattern: [140] };
const ALREADY_USED = { frequencyHz: 520, waveform: 'square', pattern: [120, 80, 120, 80, 120] };
const REFUSED = { frequencyHz: 220, waveform: 'sawtooth', pattern: [600] };
const VOLUME = 0.4;

let audioContext;

/** A browser plays sound only once this has run inside a tap or key press. */
export function enableSound() {
  audioContext ??= new AudioContext();
  audioContext.resume();
}

export function playFeedback(result) {
  const { frequencyHz, waveform, pattern } =
    { admitted: ADMITTED, already_used: ALREADY_USED }[result] ?? REFUSED;
  navigator.vibrate?.(pattern);
  const oscillator = new OscillatorNode(audioContext, { frequency: frequencyHz, type: waveform });
  const amplifier = new GainNode(audioContext, { gain: 0 });
  oscillator.connect(amplifier).connect(audioContext.destination);
  let time = audioContext.currentTime;
  pattern.forEach((durationMs, index) => {
    amplifier.gain.setValueAtTime(index % 2 === 0 ? VOLUME : 0, time);
    time += durationMs / 1000;
  });
  oscillator.start();
  oscillator.stop(time);
}
