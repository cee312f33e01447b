import { systemClock } from '@remote-alarm/protocol';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Swallows taps for a moment after it mounts. */
export default function TapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => systemClock.after(DOUBLE_TAP_MS, () => setRaised(false)), []);
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
