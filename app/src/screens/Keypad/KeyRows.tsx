import type { Key } from '@remote-alarm/protocol';
import type { KeyInput } from '@/services/keypad/keyInput';
import type { KeyRow } from './keyFaces';

import { StyleSheet, View } from 'react-native';

import KeyCap from './KeyCap';
import { faceOf } from './keyFaces';

const COLUMNS = 4;

type Props = {
  /** The keys that can be pressed now. */
  enabled: readonly Key[];
  gap: number;
  input: KeyInput;
  keyHeight: number;
  rows: readonly KeyRow[];
};

export default function KeyRows({
  enabled,
  gap,
  input,
  keyHeight,
  rows,
}: Props) {
  return (
    <View style={{ gap, marginHorizontal: -gap / 2 }}>
      {rows.map((row) => (
        <View key={row.join()} style={[styles.row, { height: keyHeight }]}>
          {row.map((key) => (
            <View
              key={key}
              style={{
                paddingHorizontal: gap / 2,
                width: `${((faceOf(key).span ?? 1) * 100) / COLUMNS}%`,
              }}
            >
              <KeyCap
                enabled={enabled.includes(key)}
                input={input}
                value={key}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
